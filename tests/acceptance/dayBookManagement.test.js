import { addDays, getWeekday, toIndiaDate, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { buildCreateItem, buildItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { openTab, pressControl } from './support/userActions.js';

const getRelativeDate = (dayCount) => addDays(toIndiaDate(new Date()), dayCount);

async function chooseDayBookAction(label) {
  await pressControl('Station Road');
  await pressControl('More actions');
  await pressControl(label);
}

test('a manager assigns the routes of a day to their default employees in one step', async () => {
  const { manager, staff, otherStaff } = await createBusiness();
  const tomorrow = getRelativeDate(1);
  const visitWeekdays = [getWeekday(tomorrow)];
  await manager.pushItems([
    buildCreateItem('route', { name: 'East', visitWeekdays, defaultEmployeeId: staff.user.id }),
    buildCreateItem('route', {
      name: 'West',
      visitWeekdays,
      defaultEmployeeId: otherStaff.user.id,
    }),
  ]);
  const app = await launchSignedIn(manager);
  await openTab('Day book');
  await pressControl('Tomorrow');

  await pressControl('Assign a day');
  await pressControl('Assign 2 day books');
  await screen.findByText('2 day books assigned');
  await app.waitUntilSynced();

  const dayBooks = await manager.listRecords('dayBook');
  expect(dayBooks.filter(({ date }) => date === tomorrow)).toMatchObject([
    { routeName: 'East', employeeId: staff.user.id },
    { routeName: 'West', employeeId: otherStaff.user.id },
  ]);
});

test('a manager records the cash of a closed day book from the attention list', async () => {
  const { manager, staff, items, ids } = await createBusiness();
  await staff.applyItem(items.buildSale({ paymentMode: 'cash', paidPaise: 5000 }));
  await staff.applyItem(items.buildClosing({ countedCashPaise: 5000 }));
  const app = await launchSignedIn(manager);
  await pressControl('₹50 not received');

  await pressControl('Record cash received');
  await pressControl('Save');
  await screen.findByLabelText('Received: ₹50');
  await app.waitUntilSynced();

  expect(await manager.getRecord('dayBook', ids.dayBook)).toMatchObject({
    receivedCashPaise: 5000,
  });
});

test('a manager reassigns a day book that has no entries', async () => {
  const { manager, otherStaff, ids } = await createBusiness();
  const app = await launchSignedIn(manager);
  await chooseDayBookAction('Reassign');

  await pressControl('Sunil');
  await pressControl('Om');
  await pressControl('Assign day book');
  await screen.findByText('Day book assigned');
  await app.waitUntilSynced();

  expect(await otherStaff.listRecords('dayBook')).toMatchObject([{ id: ids.dayBook }]);
});

test('a manager deletes a day book that has no entries', async () => {
  const { manager } = await createBusiness();
  const app = await launchSignedIn(manager);

  await chooseDayBookAction('Delete');
  await screen.findByText('Delete this day book?');
  await pressControl('Delete');
  await screen.findByText('No day book assigned');
  await app.waitUntilSynced();

  expect(await manager.listRecords('dayBook')).toEqual([]);
});

test('an admin reopens a closed day book', async () => {
  const { admin, items, ids } = await createBusiness();
  await admin.applyItem(items.buildClosing());
  const app = await launchSignedIn(admin);

  await chooseDayBookAction('Reopen');
  await screen.findByText('Reopen this day book?');
  await pressControl('Reopen');
  await screen.findByText('New sale');
  await app.waitUntilSynced();

  expect(await admin.getRecord('dayBook', ids.dayBook)).toMatchObject({ status: 'open' });
});

test('a day book older than the cache is read from the server with its entries', async () => {
  const { manager, staff, items } = await createBusiness();
  const date = getRelativeDate(-60);
  const { id } = await manager.applyItem(items.buildDayBook({ date, employeeId: staff.user.id }));
  await manager.pushItems([
    items.buildSale({ qty: 3, dayBookId: id, createdAt: toUtcTime(date, '12:00') }),
    items.buildClosing({ id }),
    buildItem('dayBook', 'update', { id, receivedCashPaise: 0 }),
  ]);
  await launchSignedIn(manager);
  await openTab('Day book');

  await pressControl('All days');
  await pressControl('Closed');

  expect(await screen.findByText('1 bill · 1 of 1 visited')).toBeOnTheScreen();
});
