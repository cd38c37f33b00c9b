import { changeBalance } from '../balances/changeBalance.js';
import { issueCreditNoteNumber } from '../business/documentNumbers.js';
import { sumBy } from '../common/lists.js';
import { prorateAmount } from '../common/money.js';
import { getBusiness } from '../common/records.js';
import { buildEntryFields } from '../dayBooks/beginEntry.js';
import { recordWriteOff } from '../dayBooks/recordWriteOff.js';
import { copyPartyFields } from '../sales/copyPartyFields.js';
import { canManage } from '../users/roles.js';

const sumValuePaise = (lines) => sumBy(lines, (line) => line.lineTotalPaise + line.taxPaise);

/** Returns the part of a credit note's total that pays for goods that cannot be sold again. */
export function calculateDamagedPaise({ lines, totalPaise }) {
  const damagedLines = lines.filter((line) => !line.isSaleable);
  return prorateAmount(totalPaise, sumValuePaise(damagedLines), sumValuePaise(lines));
}

/** Credits `sale` first, and returns the credit note fields that refer to it. */
function creditSale(repository, sale, { saleLines, totals }) {
  const amountPaise = Math.min(totals.totalPaise, sale.balancePaise);
  repository.putRecord('sale', {
    ...sale,
    lines: saleLines,
    creditedPaise: sale.creditedPaise + totals.totalPaise,
    balancePaise: sale.balancePaise - amountPaise,
  });

  return {
    saleId: sale.id,
    invoiceNo: sale.invoiceNo,
    invoiceDate: sale.date,
    // The return counts against whoever made the sale, and reverses the tax as it was charged.
    employeeId: sale.employeeId,
    customerGstin: sale.customerGstin,
    supplierStateCode: sale.supplierStateCode,
    placeOfSupply: sale.placeOfSupply,
    allocations: amountPaise > 0 ? [{ saleId: sale.id, amountPaise }] : [],
    unallocatedPaise: totals.totalPaise - amountPaise,
  };
}

/**
 * Numbers and stores a credit note for the priced goods in `credit`, and lowers the customer's
 * balance. `sale` and `dayBook` are optional. The caller moves the stock.
 */
export async function issueCreditNote(repository, context, { sale, credit, reason, ...entry }) {
  const { id, customer, dayBook } = entry;
  const { totalPaise } = credit.totals;
  const damagedPaise = calculateDamagedPaise({ lines: credit.lines, totalPaise });
  await recordWriteOff(repository, context, dayBook?.id ?? sale?.dayBookId, damagedPaise);

  const saleFields = sale
    ? creditSale(repository, sale, credit)
    : {
        saleId: null,
        invoiceNo: null,
        invoiceDate: null,
        allocations: [],
        unallocatedPaise: totalPaise,
      };
  const creditNoteNo = await issueCreditNoteNumber(repository, context);
  repository.putRecord('creditNote', {
    ...buildEntryFields(context, entry),
    ...copyPartyFields(await getBusiness(repository, context), customer),
    ...credit.totals,
    ...saleFields,
    creditNoteNo,
    reason,
    lines: credit.lines,
    overrides: context.overrides,
  });
  await changeBalance(repository, customer.id, -totalPaise);

  if (!canManage(context.user)) {
    const params = { customerName: customer.name, totalPaise };
    await context.sendNotification({ type: 'goodsReturned', refId: id, params });
  }
  return { creditNoteNo };
}
