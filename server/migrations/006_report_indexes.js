const VISIT_COLUMNS = 'business_id, date, employee_id, route_id, customer_id';

// `for_reports` covers the sums over a date range. `by_open_balance` finds the unpaid invoices
// without reading the paid ones.
export async function up(knex) {
  await knex.raw(`ALTER TABLE sales
    ADD KEY for_reports (${VISIT_COLUMNS}, status, type, payment_mode, total_paise, paid_paise),
    ADD KEY by_open_balance (business_id, balance_paise, customer_id, date)`);
  await knex.raw(`ALTER TABLE collections
    ADD KEY for_reports (${VISIT_COLUMNS}, day_book_id, mode, amount_paise)`);
  await knex.raw(`ALTER TABLE visits ADD KEY for_reports (${VISIT_COLUMNS})`);
}

export async function down(knex) {
  await knex.raw('ALTER TABLE visits DROP KEY for_reports');
  await knex.raw('ALTER TABLE collections DROP KEY for_reports');
  await knex.raw('ALTER TABLE sales DROP KEY for_reports, DROP KEY by_open_balance');
}
