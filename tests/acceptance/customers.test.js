import { buildItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import { registerTestClient } from '../../server/testing/createApiBusiness.js';
import {
  createBusiness,
  enterCredentials,
  launchApp,
  launchSignedIn,
} from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

async function saveAndPull(app, apiClient, entity, name) {
  await pressControl('Save');
  await screen.findByText('Saved');
  await app.waitUntilSynced();
  return (await apiClient.pullAll()).changes[entity].find((record) => record.name === name);
}

async function openNewCustomerForm(apiClient) {
  const app = await launchSignedIn(apiClient);
  await app.openScreen('Customers');
  await pressControl('New customer');
  await enterText('Shop name', 'City Mart');
  return app;
}

test('staff add a customer with a phone number and a limit as people type them', async () => {
  const { staff } = await createBusiness();
  const app = await openNewCustomerForm(staff);
  await enterText('Phone (optional)', '+91 98765-43210');
  await enterText('Credit limit', '1,250.5');

  const customer = await saveAndPull(app, staff, 'customer', 'City Mart');

  expect(customer).toMatchObject({ phone: '9876543210', creditLimitPaise: 125_050 });
});

test("staff save a shop's location from its form", async () => {
  const { staff } = await createBusiness();
  const app = await openNewCustomerForm(staff);
  app.phone.device.location.getPosition.mockResolvedValue({ lat: 20, lng: 73.5, accuracyM: 10 });
  await pressControl('Use my current location');

  expect(await saveAndPull(app, staff, 'customer', 'City Mart')).toMatchObject({
    lat: 20,
    lng: 73.5,
  });
});

test('a bad phone number shows its error and keeps the form', async () => {
  await openNewCustomerForm((await createBusiness()).staff);
  await enterText('Phone (optional)', '12345');

  await pressControl('Save');

  expect(await screen.findByText('Enter a 10-digit phone number')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('City Mart');
});

test('leaving a started form asks first', async () => {
  await openNewCustomerForm((await createBusiness()).staff);

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an opening advance gives a negative balance', async () => {
  const { manager } = await createBusiness();
  const app = await openNewCustomerForm(manager);
  await enterText('Opening balance', '500');
  await pressControl('Advance');

  expect(await saveAndPull(app, manager, 'customer', 'City Mart')).toMatchObject({
    balancePaise: -50_000,
  });
});

test('the ledger calls the customer', async () => {
  const { staff, ids } = await createBusiness();
  await staff.pushItem(buildItem('customer', 'update', { id: ids.customer, phone: '9876543210' }));
  const app = await launchSignedIn(staff);
  await app.openScreen('CustomerLedger', { customerId: ids.customer });

  await pressControl('Call');

  expect(app.phone.device.links.callPhone).toHaveBeenCalledWith('9876543210');
});

test('deleting a customer with a sale offers deactivation instead', async () => {
  const { admin, items, ids } = await createBusiness();
  await admin.pushItem(items.buildSale());
  const app = await launchSignedIn(admin);
  await app.openScreen('CustomerLedger', { customerId: ids.customer });

  await pressControl('More actions');
  await pressControl('Delete');

  expect(
    await screen.findByText(/^Ganesh Kirana has bills, collections or visits/),
  ).toBeOnTheScreen();
});

test('a manager adds a route with its visit days', async () => {
  const { manager } = await createBusiness();
  const app = await launchSignedIn(manager);
  await app.openScreen('Routes');
  await pressControl('New route');
  await enterText('Route name', 'Old Market');
  await pressControl('Thu');
  await pressControl('Mon');

  expect(await saveAndPull(app, manager, 'route', 'Old Market')).toMatchObject({
    visitWeekdays: [4, 1],
  });
});

test('a manager changes the visit order of a route', async () => {
  const { manager, items, ids } = await createBusiness();
  const lastCustomer = items.buildCustomer({ name: 'Zaveri Stores' });
  await manager.pushItem(lastCustomer);
  const app = await launchSignedIn(manager);
  await app.openScreen('RouteDetail', { routeId: ids.route });
  await pressControl('Visit order');
  await pressControl('Move Zaveri Stores up');

  const route = await saveAndPull(app, manager, 'route', 'Station Road');

  expect(route.customerOrder).toEqual([lastCustomer.payload.id, ids.customer]);
});

test('the first route, added from the customer form, is selected there', async () => {
  const founder = await registerTestClient(process.env.TEST_API_URL);
  const app = await launchApp();
  await enterCredentials(founder.credentials);
  await enterText('Business name', 'Asha Agencies');
  await pressControl('Create business');
  await screen.findByRole('tab', { name: 'Home' });
  await app.openScreen('CustomerForm');

  await pressControl('Add route');
  await enterText('Route name', 'Old Market');
  await pressControl('Save');

  await screen.findByLabelText('Shop name');
  expect(await screen.findByText('Old Market')).toBeOnTheScreen();
});
