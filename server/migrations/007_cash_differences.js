export function up(knex) {
  return knex.raw(`
    ALTER TABLE day_books
      ADD accepted_difference_paise BIGINT NOT NULL DEFAULT 0
        COMMENT 'Received less expected cash, as accepted by an admin',
      ADD difference_reason TEXT`);
}

export function down(knex) {
  return knex.raw('ALTER TABLE day_books DROP accepted_difference_paise, DROP difference_reason');
}
