import { screen } from '@testing-library/react-native';
import { createBusiness, enterCredentials, launchSignedIn } from './support/launchApp.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

async function openFromMore(...labels) {
  await openTab('More');
  for (const label of labels) await pressControl(label);
}

/** Signs out from Settings, through a confirmation that says `expectedMessage`. */
async function signOut(expectedMessage = 'Sign out?') {
  await pressControl('Sign out');
  await screen.findByText(expectedMessage);
  await pressControl('Sign out');
  await screen.findByText('Welcome');
}

test('switching to Hindi translates a rejection and a notification', async () => {
  const { staff, items } = await createBusiness();
  await staff.pushItem(items.buildSale({ qty: 11 }));
  await launchSignedIn(staff);

  await openFromMore('Settings', 'हिन्दी', 'वापस', 'जाँच बाकी');
  expect(await screen.findByText(/स्टॉक कम है/)).toBeOnTheScreen();

  await pressControl('वापस');
  await pressControl('सूचनाएँ');
  expect(await screen.findByText('डे बुक मिली')).toBeOnTheScreen();
});

test('an entry that is unsent at sign-out is seen and sent only by its author', async () => {
  const { manager, staff, items } = await createBusiness();
  const app = await launchSignedIn(staff);
  await app.setOnline(false);
  await app.getClient().store.saveItem(items.buildSale());
  await openFromMore('Settings');
  await signOut(/1 entry has not reached the office/);
  await app.setOnline(true);

  await enterCredentials(manager.credentials);
  await openFromMore('Settings', 'Sync');
  expect(await screen.findByLabelText('Unsent entries: 0')).toBeOnTheScreen();
  expect(await manager.listRecords('sale')).toEqual([]);

  await pressControl('Back');
  await signOut();
  await enterCredentials(staff.credentials);
  await screen.findByText('Everything is synced');
  expect(await manager.listRecords('sale')).toMatchObject([{ createdBy: staff.user.id }]);
});

test('a changed password signs in', async () => {
  const { staff } = await createBusiness();
  await launchSignedIn(staff);
  await openFromMore('Settings', 'Change password');

  await enterText('Current password', staff.credentials.password);
  await enterText('New password', 'a-new-password');
  await pressControl('Save');
  await screen.findByText('Password changed');
  await signOut();
  await enterCredentials({ ...staff.credentials, password: 'a-new-password' });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a wrong current password shows beside its field', async () => {
  const { staff } = await createBusiness();
  await launchSignedIn(staff);
  await openFromMore('Settings', 'Change password');

  await enterText('Current password', 'not-the-password');
  await enterText('New password', 'a-new-password');
  await pressControl('Save');

  expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
});

test('the next sale takes the previewed invoice number', async () => {
  const { admin, staff, items } = await createBusiness();
  const app = await launchSignedIn(admin);
  await openFromMore('Business settings', 'Invoice numbers and rounding');

  await enterText('Invoice prefix', 'SA/27/');
  await enterText('Next invoice number', '482');
  await screen.findByLabelText('Next invoice: SA/27/00482');
  await pressControl('Save');
  await pressControl('Skip ahead');
  await screen.findByText('Saved');
  await app.waitUntilSynced();

  expect(await staff.pushItem(items.buildSale())).toMatchObject({ invoiceNo: 'SA/27/00482' });
});

test("the office location is saved from the phone's position", async () => {
  const { admin, ids } = await createBusiness();
  const app = await launchSignedIn(admin);
  app.phone.device.location.getPosition.mockResolvedValue({ lat: 18.52, lng: 73.85, accuracyM: 9 });

  await openFromMore('Business settings', 'Office location', 'Use my current location');
  await screen.findByText('18.52000, 73.85000');
  await pressControl('Save');
  await screen.findByText('Saved');
  await app.waitUntilSynced();

  expect(await admin.getRecord('business', ids.business)).toMatchObject({
    officeLat: 18.52,
    officeLng: 73.85,
  });
});
