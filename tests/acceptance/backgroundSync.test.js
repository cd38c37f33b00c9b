import { buildItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import { syncInBackground } from '../../mobile/src/services/syncInBackground.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';

async function closeAppWithUnsentSale() {
  const business = await createBusiness();
  const app = await launchSignedIn(business.staff);
  await app.setOnline(false);
  const { item } = await app.getClient().store.saveItem(business.items.buildSale());
  await screen.unmountAsync();
  await app.getClient().store.closeStore();
  app.phone.setOnline(true);
  return { ...business, phone: app.phone, item };
}

test('the background task sends the outbox with no app mounted', async () => {
  const { admin, phone, item } = await closeAppWithUnsentSale();

  await syncInBackground(phone.createServices());

  expect(await admin.getRecord('sale', item.payload.id)).toMatchObject({ invoiceNo: 'INV-00001' });
});

test('the background task raises a notification for a rejected entry', async () => {
  const { admin, phone, item, ids } = await closeAppWithUnsentSale();
  await admin.pushItem(buildItem('product', 'update', { id: ids.product, active: false }));

  await syncInBackground(phone.createServices());

  expect(phone.device.pushGateway.presentedNotifications).toContainEqual(
    expect.objectContaining({ refType: 'reviewItem', refId: item.clientId }),
  );
});
