import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import { calculateSchemeBenefit, filterSchemesInForce } from '@pheri/domain/pricing/schemes.js';
import { calculateInvoicePaise } from '../calculateInvoicePaise.js';

const PAYMENT_REFERENCE = '402911735510';

function buildSaleLine({ random, pickRecord, listRecords, today }, customer) {
  const product = pickRecord('product');
  const isCase = product.unitsPerCase !== null && random.getBoolean(0.25);
  const qty = random.getInteger(1, isCase ? 2 : 8);
  const schemes = listRecords('scheme', (scheme) => scheme.productId === product.id);
  const benefit = calculateSchemeBenefit(
    filterSchemesInForce(schemes, today),
    isCase ? qty * product.unitsPerCase : qty,
  );
  const listPricePaise = getUnitPricePaise(product, customer.priceListId, isCase);

  return {
    productId: product.id,
    qty,
    isCase,
    unitsPerCase: product.unitsPerCase,
    unitPricePaise: random.getBoolean(0.03) ? listPricePaise - 7 : listPricePaise,
    priceIncludesTax: product.priceIncludesTax,
    taxRateBp: product.taxRateBp,
    freeQty: benefit.freeQty,
    discountBp: random.getBoolean(0.1) ? random.getInteger(1, 1500) : benefit.discountBp,
  };
}

function buildSale(view) {
  const { random, pickRecord, pickOptional } = view;
  const customer = pickRecord('customer');
  const terms = {
    lines: Array.from({ length: random.getInteger(1, 3) }, () => buildSaleLine(view, customer)),
    discountPaise: pickOptional(0.2, random.getInteger(1, 900)),
    roundsToRupee: pickRecord('business').roundTotalsToRupee,
  };
  const totalPaise = calculateInvoicePaise(terms);
  const paymentMode = random.pickItem(['cash', 'cash', 'upi', 'credit', 'credit']);
  const paidPaise = random.pickItem([totalPaise, random.getInteger(0, totalPaise)]);

  return {
    ...terms,
    id: random.createId(),
    dayBookId: view.pickDayBook().id,
    customerId: customer.id,
    type: random.pickItem(['market_only', 'market_order']),
    createdAt: view.now,
    paymentMode,
    paidPaise: paymentMode === 'credit' ? 0 : paidPaise,
    paymentReference: paymentMode === 'upi' ? PAYMENT_REFERENCE : undefined,
    overrideReason: pickOptional(0.3, 'Regular customer'),
  };
}

function buildCollection({ random, user, now, pickRecord, pickDayBook }) {
  const customer = pickRecord('customer', ({ balancePaise }) => balancePaise > 0);
  const { balancePaise } = customer;
  const partPaise = random.getInteger(1, balancePaise);

  return {
    id: random.createId(),
    customerId: customer.id,
    dayBookId: user.role === 'staff' || random.getBoolean() ? pickDayBook().id : undefined,
    amountPaise: random.pickItem([
      partPaise,
      partPaise,
      partPaise,
      balancePaise,
      balancePaise + 500,
    ]),
    mode: random.pickItem(['cash', 'cash', 'cash', 'upi', 'cheque', 'bank', 'credit']),
    reference: PAYMENT_REFERENCE,
    createdAt: now,
  };
}

function buildReturnedLines(random, sale) {
  const lineIndex = random.getInteger(0, sale.lines.length - 1);
  const qty = random.getInteger(1, sale.lines[lineIndex].qty);
  return [{ lineIndex, qty, isSaleable: random.getBoolean(0.7) }];
}

function buildDelivery({ random, now, pickRecord, pickOptional }) {
  const sale = pickRecord('sale', ({ status }) => status === 'confirmed');
  return {
    id: sale.id,
    status: 'delivered',
    refusedLines: pickOptional(0.3, buildReturnedLines(random, sale)),
    overrideReason: pickOptional(0.3, 'Stock is on the van'),
    occurredAt: now,
  };
}

function buildInvoicedReturn({ random, now, pickRecord, pickOptional, pickDayBook }) {
  const sale = pickRecord('sale', ({ status }) => status === 'delivered');
  return {
    id: random.createId(),
    saleId: sale.id,
    dayBookId: pickOptional(0.7, pickDayBook().id),
    lines: buildReturnedLines(random, sale),
    reason: 'Not selling',
    createdAt: now,
  };
}

/** By operation name, a function from a view to a payload. */
export const TRADE_PAYLOAD_BUILDERS = {
  'sale.create': buildSale,
  'sale.update.deliver': buildDelivery,
  'sale.update.cancel': ({ random, now, pickId }) => ({
    id: pickId('sale', ({ status }) => status !== 'cancelled'),
    status: 'cancelled',
    reason: 'Wrong shop',
    keepPaymentAsAdvance: random.getBoolean(),
    occurredAt: now,
  }),
  'collection.create': buildCollection,
  'collection.update': ({ now, pickId }) => ({
    id: pickId('collection'),
    status: 'reversed',
    reason: 'Bounced',
    occurredAt: now,
  }),
  'creditNote.create.invoiced': buildInvoicedReturn,
  'creditNote.create.uninvoiced': ({ random, now, pickId }) => ({
    id: random.createId(),
    customerId: pickId('customer'),
    lines: [
      {
        productId: pickId('product'),
        qty: random.getInteger(1, 5),
        unitPricePaise: random.getInteger(100, 5000),
        taxRateBp: 500,
        isSaleable: random.getBoolean(),
      },
    ],
    reason: 'Expired',
    createdAt: now,
  }),
  'visit.create': ({ random, now, pickId, pickDayBook }) => ({
    id: random.createId(),
    dayBookId: pickDayBook().id,
    customerId: pickId('customer'),
    reason: 'shop_closed',
    createdAt: now,
  }),
};
