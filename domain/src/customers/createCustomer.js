import { toIndiaDate } from '../common/indiaDate.js';
import { assertNewId } from '../common/records.js';
import { canManage } from '../users/roles.js';
import { checkCustomerChange } from './customerChecks.js';

const CUSTOMER_DEFAULTS = {
  phone: null,
  creditLimitPaise: 0,
  address: null,
  gstin: null,
  stateCode: null,
  lat: null,
  lng: null,
  active: true,
  openingBalancePaise: 0,
  priceListId: null,
  priceListHistory: [],
};

export async function createCustomer(repository, payload, context) {
  await assertNewId(repository, 'customer', payload.id);
  const defaults = { ...CUSTOMER_DEFAULTS, openingBalanceDate: toIndiaDate(context.receivedAt) };
  const customer = { ...defaults, ...payload };
  await checkCustomerChange(repository, context, defaults, customer);

  repository.putRecord('customer', {
    ...customer,
    balancePaise: customer.openingBalancePaise,
    overrides: context.overrides,
  });

  if (!canManage(context.user)) {
    await context.sendNotification({
      type: 'customerAdded',
      refId: customer.id,
      params: { customerName: customer.name },
    });
  }
}
