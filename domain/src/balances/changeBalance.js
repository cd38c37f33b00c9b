import { sortBy, sumBy } from '../common/lists.js';
import { requireRecord } from '../common/records.js';
import { allocateCredit, listDebts } from './allocateCredit.js';

// A credit is a collection or a credit note. Both have `allocations` and `unallocatedPaise`.
const CREDIT_KINDS = [
  {
    entity: 'collection',
    openQuery: 'openCollectionsByCustomer',
    saleQuery: 'collectionsBySale',
    openingQuery: 'openingCollectionsByCustomer',
  },
  {
    entity: 'creditNote',
    openQuery: 'openCreditNotesByCustomer',
    saleQuery: 'creditNotesBySale',
    openingQuery: 'openingCreditNotesByCustomer',
  },
];

const sumAllocations = (allocations) => sumBy(allocations, (allocation) => allocation.amountPaise);

async function listOpenCredits(repository, customerId) {
  const credits = [];
  for (const { entity, openQuery } of CREDIT_KINDS) {
    const records = await repository.listRecords(openQuery, customerId);
    credits.push(...records.map((record) => ({ entity, record })));
  }
  return sortBy(credits, ({ record }) => record.createdAt + record.id);
}

export async function changeSaleBalance(repository, saleId, deltaPaise) {
  const sale = await requireRecord(repository, 'sale', saleId);
  repository.putRecord('sale', { ...sale, balancePaise: sale.balancePaise + deltaPaise });
}

async function payDebts(repository, creditPaise, debts) {
  const result = allocateCredit(creditPaise, debts);
  for (const { saleId, amountPaise } of result.allocations) {
    if (saleId) await changeSaleBalance(repository, saleId, -amountPaise);
  }
  return result;
}

/** Applies an advance that has no credit record, so each sale records it as `advancePaise`. */
async function payDebtsFromAdvance(repository, advancePaise, debts) {
  const { allocations, remainingDebts } = await payDebts(repository, advancePaise, debts);
  for (const { saleId, amountPaise } of allocations) {
    const sale = await requireRecord(repository, 'sale', saleId);
    repository.putRecord('sale', { ...sale, advancePaise: sale.advancePaise + amountPaise });
  }
  return remainingDebts;
}

/** Allocates unallocated credit to the oldest debts, until the customer has only one of the two. */
export async function settleCustomer(repository, customer) {
  const openSales = await repository.listRecords('openSalesByCustomer', customer.id);
  const openCredits = await listOpenCredits(repository, customer.id);

  // The part of the balance that has no open record. Above 0 it is the unpaid opening balance and,
  // on a phone, invoices older than the cache. Below 0 it is an opening advance or a payment kept
  // from a cancelled sale.
  const residualPaise =
    customer.balancePaise -
    sumBy(openSales, (sale) => sale.balancePaise) +
    sumBy(openCredits, ({ record }) => record.unallocatedPaise);

  let debts = listDebts(residualPaise, openSales);
  if (residualPaise < 0) debts = await payDebtsFromAdvance(repository, -residualPaise, debts);

  for (const { entity, record } of openCredits) {
    if (debts.length === 0) return;
    const { allocations, remainingDebts } = await payDebts(
      repository,
      record.unallocatedPaise,
      debts,
    );
    repository.putRecord(entity, {
      ...record,
      allocations: [...record.allocations, ...allocations],
      unallocatedPaise: record.unallocatedPaise - sumAllocations(allocations),
    });
    debts = remainingDebts;
  }
}

/** Changes a customer's balance and settles them. Put the record that causes the change first. */
export async function changeBalance(repository, customerId, deltaPaise) {
  const previous = await requireRecord(repository, 'customer', customerId);
  const customer = { ...previous, balancePaise: previous.balancePaise + deltaPaise };
  repository.putRecord('customer', customer);
  await settleCustomer(repository, customer);
}

function releaseCredit(repository, entity, record, saleId) {
  const allocations = record.allocations.filter((allocation) => allocation.saleId !== saleId);
  const releasedPaise = sumAllocations(record.allocations) - sumAllocations(allocations);
  const unallocatedPaise = record.unallocatedPaise + releasedPaise;
  repository.putRecord(entity, { ...record, allocations, unallocatedPaise });
}

/** Makes all credit that was allocated to `saleId` unallocated again. */
export async function releaseAllocations(repository, saleId) {
  for (const { entity, saleQuery } of CREDIT_KINDS) {
    for (const record of await repository.listRecords(saleQuery, saleId)) {
      releaseCredit(repository, entity, record, saleId);
    }
  }
}

/** Makes all credit that was allocated to a customer's opening balance unallocated again. */
export async function releaseOpeningAllocations(repository, customerId) {
  for (const { entity, openingQuery } of CREDIT_KINDS) {
    for (const record of await repository.listRecords(openingQuery, customerId)) {
      releaseCredit(repository, entity, record, null);
    }
  }
}

/** Makes the `advancePaise` of each of a customer's sales due again. */
export async function releaseAdvances(repository, customerId) {
  for (const sale of await repository.listRecords('advancePaidSalesByCustomer', customerId)) {
    const balancePaise = sale.balancePaise + sale.advancePaise;
    repository.putRecord('sale', { ...sale, balancePaise, advancePaise: 0 });
  }
}
