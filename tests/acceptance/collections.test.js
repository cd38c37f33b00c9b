import { buildItem } from '@pheri/domain/testing/items.js';
import { screen, waitFor } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { choosePickerOption, enterText, pressControl } from './support/userActions.js';

/** Opens the ledger of a customer who owes ₹300 on two bills, of ₹100 and ₹200. */
async function openLedger(userName = 'staff') {
  const business = await createBusiness();
  const { staff, items, ids } = business;
  await staff.pushItems([items.buildSale({ qty: 2 }), items.buildSale({ qty: 4 })]);
  const app = await launchSignedIn(business[userName]);
  await app.openScreen('CustomerLedger', { customerId: ids.customer });
  const getBalancePaise = async () =>
    (await staff.getRecord('customer', ids.customer)).balancePaise;
  return { ...business, app, device: app.phone.device, getBalancePaise };
}

async function enterCollection(amountText, modeLabel) {
  await pressControl('Collect');
  await enterText('Amount', amountText);
  if (modeLabel) await choosePickerOption('Mode', modeLabel);
}

test('a UPI collection without a reference is rejected', async () => {
  const { app } = await openLedger();
  await app.setOnline(false);
  await enterCollection('200', 'UPI');

  await pressControl('Save collection');

  expect(await screen.findByText('Enter the UPI reference, 6 to 30 characters')).toBeOnTheScreen();
  expect(app.getClient().store.getState().outbox).toEqual([]);
});

test('a UPI collection of ₹200 with a reference leaves a balance of ₹100', async () => {
  const { app, getBalancePaise } = await openLedger();
  await enterCollection('₹ 200', 'UPI');
  await enterText('UPI reference', '601234567890');

  await pressControl('Save collection');
  await pressControl('Done');

  expect(await screen.findAllByText(/balance ₹100$/)).toHaveLength(2);
  await app.waitUntilSynced();
  expect(await getBalancePaise()).toBe(10_000);
});

test('the form shows which bills the amount settles, oldest first', async () => {
  await openLedger();

  await enterCollection('150');

  expect(screen.getByLabelText(/^INV-00001 .*: ₹100$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^INV-00002 .* in part: ₹50$/)).toBeOnTheScreen();
});

test('a receipt can be shared offline', async () => {
  const { app, device } = await openLedger();
  await app.setOnline(false);
  await enterCollection('100');
  await pressControl('Save collection');

  await pressControl('Share receipt');

  expect(device.share.sharePdf.mock.calls[0][0].html).toMatch(
    /Ganesh Kirana.*INV-00001.*₹100\.00/s,
  );
});

test("a collection's photo reaches the server for the manager", async () => {
  const { app, manager } = await openLedger();
  await enterCollection('100');
  await pressControl('From gallery');
  await screen.findByLabelText('Remove photo');

  await pressControl('Save collection');
  await screen.findByText('Share receipt');
  await app.waitUntilSynced();

  const [{ photoKey }] = (await manager.pullAll()).changes.collection;
  await waitFor(async () =>
    expect((await manager.agent.get(`/media/${photoKey}`)).status).toBe(200),
  );
});

test('reversing a bounced cheque brings the debt back', async () => {
  const { app, getBalancePaise } = await openLedger('manager');
  await enterCollection('300', 'Cheque');
  await enterText('Cheque number and bank', '004512');
  await pressControl('Save collection');

  await pressControl('Bounced? Reverse the cheque');
  await pressControl('Cheque bounced');
  await pressControl('Reverse');

  expect(await screen.findByText(/^Reversed on .*: Cheque bounced$/)).toBeOnTheScreen();
  await app.waitUntilSynced();
  expect(await getBalancePaise()).toBe(30_000);
});

test('the reminder lists the unpaid bills', async () => {
  const { device } = await openLedger();

  await pressControl('Remind');

  expect(device.share.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/₹300.*INV-00001.*₹100.*INV-00002.*₹200/s),
  );
});

test('a statement that starts before the cache runs from the opening balance to the amount due', async () => {
  const { admin, device, ids } = await openLedger('manager');
  await admin.pushItem(
    buildItem('customer', 'update', { id: ids.customer, openingBalancePaise: 5000 }),
  );

  await pressControl('Statement');
  await pressControl('Share PDF');

  await waitFor(() => expect(device.share.sharePdf).toHaveBeenCalled());
  expect(device.share.sharePdf.mock.calls[0][0].html).toMatch(
    /Brought forward.*₹50\.00.*₹150\.00.*Balance due.*₹350\.00/s,
  );
});

test('a manager who collects more than the balance is told where to approve it', async () => {
  await openLedger('manager');
  await enterCollection('400');

  await pressControl('Save collection');

  expect(await screen.findByText(/once you approve it in Needs review/)).toBeOnTheScreen();
});
