import { previewAllocations } from '@pheri/domain/balances/previewAllocations.js';

const MAX_LISTED_DEBT_COUNT = 10;

/** Returns a message that asks `customer` to pay, and lists their oldest debts. */
export function buildReminderText(t, { business, customer, openSales }) {
  const { name: customerName, balancePaise } = customer;
  const debts = previewAllocations(customer, openSales, balancePaise);
  const debtLines = debts.slice(0, MAX_LISTED_DEBT_COUNT).map(({ saleId, amountPaise }) => {
    if (!saleId) return t('customers.reminder.earlier', { amountPaise });
    const { invoiceNo, date } = openSales.find((sale) => sale.id === saleId);
    return t('customers.reminder.bill', { invoiceNo, date, amountPaise });
  });
  if (debts.length > debtLines.length) {
    debtLines.push(t('customers.reminder.more', { count: debts.length - debtLines.length }));
  }

  return [
    t('customers.reminder.opening', { customerName, businessName: business.name, balancePaise }),
    debtLines.join('\n'),
    business.upiId && t('customers.reminder.upi', { upiId: business.upiId }),
    t('customers.reminder.closing'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
