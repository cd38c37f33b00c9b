import { buildCreateItem } from '@pheri/domain/testing/items.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone } from './support/createTestPhone.js';
import { createBusiness, launchApp, launchSignedIn } from './support/launchApp.js';
import { openTab, pressControl } from './support/userActions.js';

/** Assigns `otherStaff` a day book on the route Old Market, and returns their notification. */
async function assignDayBook({ manager, otherStaff, items }) {
  const route = await manager.applyItem(buildCreateItem('route', { name: 'Old Market' }));
  await manager.applyItem(
    items.buildDayBook({ routeId: route.id, employeeId: otherStaff.user.id }),
  );
  const [notification] = await otherStaff.listRecords('notification');
  return notification;
}

async function expectDayBookScreen() {
  await waitFor(() => {
    expect(screen.getByRole('heading', { name: 'Old Market' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
}

test('tapping an assignment in the list opens its day book', async () => {
  const business = await createBusiness();
  await assignDayBook(business);
  await launchSignedIn(business.otherStaff);

  await pressControl('Notifications, 1 unread');
  await pressControl('Day book assigned');

  await expectDayBookScreen();
});

test('a received push starts a sync that fills the list', async () => {
  const business = await createBusiness();
  const phone = createTestPhone();
  const createServices = () => ({
    ...phone.createServices(),
    // A socket that never connects, so that only the push can start a sync.
    createWebSocket: () => ({ close: jest.fn() }),
  });
  await launchSignedIn(business.otherStaff, { ...phone, createServices });
  const notification = await assignDayBook(business);

  await act(async () => phone.device.pushGateway.emitReceive(notification));

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('a push tapped offline opens its day book once the phone reconnects', async () => {
  const business = await createBusiness();
  const app = await launchSignedIn(business.otherStaff);
  await app.setOnline(false);
  const notification = await assignDayBook(business);

  await act(async () => app.phone.device.pushGateway.emitOpen(notification));
  await screen.findByText('This needs a connection');
  await app.setOnline(true);

  await expectDayBookScreen();
});

test('a push tap that starts the app opens a day book that has not synced yet', async () => {
  const business = await createBusiness();
  const { phone } = await launchSignedIn(business.otherStaff);
  await screen.unmountAsync();
  const notification = await assignDayBook(business);

  phone.device.pushGateway.emitOpen(notification);
  await launchApp(phone);

  await expectDayBookScreen();
});

test('Mark all as read reaches the server', async () => {
  const { staff } = await createBusiness();
  await launchSignedIn(staff);
  await openTab('More');
  await pressControl('Notifications');

  await pressControl('Mark all as read');

  await waitFor(async () => {
    expect(await staff.listRecords('notification')).toMatchObject([{ read: true }]);
  });
});

test('signing in sends the push token to the server', async () => {
  const { staff } = await createBusiness();
  const sendRequest = jest.spyOn(globalThis, 'nodeHttpAdapter');

  await launchSignedIn(staff);

  const expectedRequest = { method: 'patch', url: '/me', data: '{"pushToken":"fake-push-token"}' };
  await waitFor(() => {
    expect(sendRequest).toHaveBeenCalledWith(expect.objectContaining(expectedRequest));
  });
});
