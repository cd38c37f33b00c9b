import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { insertAccount } from '../../server/repositories/accounts.js';
import { runBusinessTransaction } from '../../server/repositories/runBusinessTransaction.js';
import { hashPassword } from '../../server/services/auth/credentials.js';
import { signInTestClient } from '../support/signInTestClient.js';

const EMPLOYEE_ROLES = ['manager', 'staff', 'staff', 'staff', 'staff'];
const ROUTE_COUNT = 3;
const CUSTOMERS_PER_ROUTE = 3;
const PRODUCTS = [
  { pricePaise: 1010, taxRateBp: 500, stockQty: 400, unitsPerCase: 12, casePricePaise: 11_500 },
  { pricePaise: 9999, taxRateBp: 1800, stockQty: 200, priceIncludesTax: true },
  { pricePaise: 425, taxRateBp: 0, stockQty: 300, unitsPerCase: 6 },
  { pricePaise: 5750, taxRateBp: 4000, stockQty: 30, reorderLevel: 10 },
];

// Users are written directly, since the API would give them ids that the seed does not decide.
async function createUsers({ url, database, dependencies }, random) {
  const password = random.createId();
  const passwordHash = await hashPassword(dependencies.limits, password);
  const users = ['admin', ...EMPLOYEE_ROLES].map((role, index) => {
    const id = random.createId();
    return {
      id,
      name: `User ${index}`,
      email: `${id}@example.com`,
      role,
      phone: null,
      active: true,
    };
  });
  const accounts = users.map(({ id, email }) => ({ id, credentials: { email, password } }));

  await insertAccount(database, { ...users[0], passwordHash });
  const owner = await signInTestClient(url, accounts[0].credentials);
  const { body } = await owner.agent.post('/businesses').send({ name: 'Agencies' }).expect(200);
  const businessId = body.business.id;
  await runBusinessTransaction(database, { businessId }, async (repository, transaction) => {
    for (const user of users.slice(1)) {
      await insertAccount(transaction, { ...user, businessId, passwordHash });
      repository.putRecord('user', { ...user, businessId });
    }
    await repository.saveChanges();
  });
  return { businessId, owner, accounts };
}

/**
 * Creates a business with six users, and a few routes, customers and products. `owner` is an API
 * client of `accounts[0]`, who stays an active admin.
 */
export async function createSimulatedBusiness(server, random) {
  const business = await createUsers(server, random);
  const date = toIndiaDate(server.dependencies.getNow());
  const createRecord = (entity, fields) =>
    business.owner.applyItem(buildItem(entity, 'create', { id: random.createId(), ...fields }));

  for (const { id: employeeId } of business.accounts.slice(2, 2 + ROUTE_COUNT)) {
    const route = await createRecord('route', { name: 'Route', defaultEmployeeId: employeeId });
    await createRecord('dayBook', { date, routeId: route.id, employeeId });
    for (let index = 0; index < CUSTOMERS_PER_ROUTE; index += 1) {
      await createRecord('customer', {
        name: `किराना ${index}`,
        routeId: route.id,
        creditLimitPaise: random.pickItem([0, 0, 150_000]),
        openingBalancePaise: random.pickItem([0, 40_000, -15_000]),
      });
    }
  }
  for (const [index, fields] of PRODUCTS.entries()) {
    await createRecord('product', { name: 'Product', sku: `SKU-${index}`, unit: 'pcs', ...fields });
  }
  return business;
}
