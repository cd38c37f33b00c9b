import { buildItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import {
  createBusiness,
  enterCredentials,
  launchApp,
  launchSignedIn,
} from './support/launchApp.js';

test('a wrong password shows an error and keeps the e-mail', async () => {
  const { staff } = await createBusiness();
  await launchApp();

  await enterCredentials({ ...staff.credentials, password: 'not-the-password' });

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(staff.credentials.email);
});

test('the e-mail ignores letter case and outer spaces', async () => {
  const { staff } = await createBusiness();
  await launchApp();

  await enterCredentials({
    ...staff.credentials,
    email: ` ${staff.credentials.email.toUpperCase()} `,
  });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('the session survives a restart without a connection', async () => {
  const { staff } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);

  await app.restartApp();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('the outbox of a deactivated user is sent after reactivation and sign-in', async () => {
  const { admin, staff, items } = await createBusiness();
  const setActive = (active) =>
    admin.pushItem(buildItem('user', 'update', { id: staff.user.id, active }));
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  const sale = items.buildSale();
  await app.getClient().store.saveItem(sale);
  await setActive(false);
  await app.setOnline(true);
  await screen.findByText(/This account has been deactivated/);

  await setActive(true);
  await enterCredentials(staff.credentials);
  await screen.findByText('Everything is synced');

  expect(await admin.getRecord('sale', sale.payload.id)).toMatchObject({ invoiceNo: 'INV-00001' });
});

test('the raw storage holds no customer name, amount or token', async () => {
  const { staff, items } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  const { api, store } = app.getClient();
  await store.saveItems([
    items.buildSale(),
    items.buildCustomer({ creditLimitPaise: 987_654_321 }),
  ]);

  const rawText = [...app.phone.disk.storage]
    .map(([key, value]) => `${key} ${value} ${Buffer.from(value, 'base64')}`)
    .join();

  expect(rawText).toContain('/outbox/');
  const secrets = [
    'Ganesh Kirana',
    '987654321',
    'unitPricePaise',
    api.getAccessToken(),
    api.getRefreshToken(),
  ];
  expect(secrets.filter((secret) => rawText.includes(secret))).toEqual([]);
});
