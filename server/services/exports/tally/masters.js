import { DEFAULT_TALLY_NAMES } from '@pheri/domain/business/tallyNames.js';
import { getStateCode } from '@pheri/domain/common/gstin.js';
import { groupBy } from '@pheri/domain/common/lists.js';
import { STATE_NAMES } from '@pheri/domain/common/states.js';
import { readRecords } from '../../../repositories/readRecords.js';
import { listDocumentProductIds, queryRange } from '../snapshots.js';
import { assignMasterNames } from './assignMasterNames.js';
import { formatAmount, formatUnit } from './tallyFormat.js';

const CUSTOMER_GROUP = 'Sundry Debtors';

const defineTaxLedger = (dutyHead) => ({
  PARENT: 'Duties & Taxes',
  TAXTYPE: 'GST',
  GSTDUTYHEAD: dutyHead,
});

/** The fields of each ledger that `business.tallyNames` names. */
const ACCOUNT_LEDGERS = {
  salesLedger: { PARENT: 'Sales Accounts', AFFECTSSTOCK: 'Yes' },
  cashLedger: { PARENT: 'Cash-in-Hand' },
  bankLedger: { PARENT: 'Bank Accounts' },
  cgstLedger: defineTaxLedger('Central Tax'),
  sgstLedger: defineTaxLedger('State Tax'),
  igstLedger: defineTaxLedger('Integrated Tax'),
  discountLedger: { PARENT: 'Indirect Expenses' },
  roundOffLedger: { PARENT: 'Indirect Expenses' },
  writeOffLedger: { PARENT: 'Indirect Expenses' },
};

async function readCustomers(snapshot, withOpeningBalances) {
  const selectIds = (entity, dateField) =>
    queryRange(snapshot, entity, dateField).distinct('customer_id');
  const rows = await selectIds('sale').union([
    selectIds('sale', 'cancelledDate').where('status', 'cancelled'),
    selectIds('collection'),
    selectIds('collection', 'reversedDate'),
    selectIds('creditNote'),
  ]);
  const customerIds = rows.map((row) => row.customer_id);

  return readRecords(snapshot.connection, snapshot.businessId, 'customer', (query) =>
    query
      .where((condition) => {
        condition.whereIn('id', customerIds);
        if (withOpeningBalances) condition.orWhereNot('opening_balance_paise', 0);
      })
      .orderBy(['name', 'opening_balance_date', 'id']),
  );
}

async function readProducts(snapshot) {
  const productIds = await listDocumentProductIds(snapshot);
  return readRecords(snapshot.connection, snapshot.businessId, 'product', (query) =>
    query.whereIn('id', productIds).orderBy(['name', 'sku']),
  );
}

/**
 * Returns what the range's vouchers refer to: the `names` of voucher types and account ledgers, and
 * Maps of `parties` by customer id and `stockItems` by product id.
 */
export async function loadMasters(snapshot, { withOpeningBalances }) {
  const { business } = snapshot;
  const names = { ...DEFAULT_TALLY_NAMES, ...business.tallyNames };
  const reservedNames = [CUSTOMER_GROUP, ...Object.keys(ACCOUNT_LEDGERS).map((key) => names[key])];

  const customers = await readCustomers(snapshot, withOpeningBalances);
  const partyNames = await assignMasterNames(snapshot, 'customer', customers, reservedNames);
  const parties = new Map();
  for (const customer of customers) {
    parties.set(customer.id, {
      customer,
      name: partyNames.get(customer.id),
      stateName: STATE_NAMES[getStateCode(customer) ?? business.stateCode],
      openingBalancePaise: withOpeningBalances ? customer.openingBalancePaise : 0,
    });
  }

  const products = await readProducts(snapshot);
  const itemNames = await assignMasterNames(snapshot, 'product', products);
  const stockItems = new Map(
    products.map(({ id, unit }) => [id, { name: itemNames.get(id), unit: formatUnit(unit) }]),
  );
  return { names, parties, stockItems };
}

function buildMaster(tagName, name, fields) {
  return { [tagName]: { '@NAME': name, '@ACTION': 'Create', NAME: name, ...fields } };
}

/** Several settings may name the same ledger, which is then created once. */
function listAccountLedgers(names) {
  const keyGroups = groupBy(Object.keys(ACCOUNT_LEDGERS), (key) => names[key].toLowerCase());
  return [...keyGroups.values()].map(([key]) =>
    buildMaster('LEDGER', names[key], ACCOUNT_LEDGERS[key]),
  );
}

// An undefined field is left out, so that it cannot blank a value in Tally.
function buildPartyLedger({ customer, name, stateName, openingBalancePaise }) {
  return buildMaster('LEDGER', name, {
    PARENT: CUSTOMER_GROUP,
    ISBILLWISEON: 'Yes',
    'MAILINGNAME.LIST': { MAILINGNAME: customer.name },
    'ADDRESS.LIST': customer.address ? { ADDRESS: customer.address } : undefined,
    LEDSTATENAME: stateName,
    COUNTRYNAME: 'India',
    LEDGERMOBILE: customer.phone ?? undefined,
    GSTREGISTRATIONTYPE: customer.gstin ? 'Regular' : undefined,
    PARTYGSTIN: customer.gstin ?? undefined,
    OPENINGBALANCE: openingBalancePaise ? formatAmount(-openingBalancePaise) : undefined,
  });
}

export function listMasterMessages({ names, parties, stockItems }) {
  const items = [...stockItems.values()];
  const units = [...new Set(items.map((item) => item.unit))];
  return [
    ...units.map((unit) => buildMaster('UNIT', unit, { ISSIMPLEUNIT: 'Yes' })),
    ...items.map(({ name, unit }) => buildMaster('STOCKITEM', name, { BASEUNITS: unit })),
    ...listAccountLedgers(names),
    ...Array.from(parties.values(), buildPartyLedger),
  ];
}
