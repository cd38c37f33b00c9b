import { buildItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import { buildCredentials } from '../../server/testing/createApiBusiness.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { choosePickerOption, enterText, openTab, pressControl } from './support/userActions.js';

async function fillNewEmployee({ email, password }) {
  await enterText('Name', 'Kiran');
  await enterText('E-mail', email);
  await enterText('Password', password);
}

async function launchProfile(viewer, employee) {
  const app = await launchSignedIn(viewer);
  await app.openScreen('EmployeeProfile', { userId: employee.user.id });
  await screen.findByText('Sign-in e-mail');
  return app;
}

test('an added employee can sign in', async () => {
  const { manager } = await createBusiness();
  const credentials = buildCredentials();
  await launchSignedIn(manager);
  await openTab('More');
  await pressControl('Team');
  await pressControl('Add employee');
  await fillNewEmployee(credentials);
  await pressControl('Save');
  await pressControl('Not now');
  await screen.findByText('Kiran');
  await screen.unmountAsync();

  const app = await launchSignedIn({ credentials });

  expect(app.getClient().getUser()).toMatchObject({ name: 'Kiran', role: 'staff' });
});

test('sharing a new sign-in sends the e-mail without the password', async () => {
  const { admin } = await createBusiness();
  const credentials = buildCredentials();
  const app = await launchSignedIn(admin);
  await app.openScreen('EmployeeForm');
  await fillNewEmployee(credentials);
  await pressControl('Save');

  await pressControl('Share e-mail');

  const [message] = app.phone.device.share.shareText.mock.lastCall;
  expect(message).toContain(credentials.email);
  expect(message).not.toContain(credentials.password);
});

test('adding an employee offline keeps the form until there is a connection', async () => {
  const { admin } = await createBusiness();
  const app = await launchSignedIn(admin);
  await app.setOnline(false);
  await app.openScreen('EmployeeForm');
  await fillNewEmployee(buildCredentials());
  await pressControl('Save');
  await screen.findByText('No connection. Try again when you have signal.');

  await app.setOnline(true);
  await pressControl('Save');

  expect(await screen.findByText('Kiran can now sign in')).toBeOnTheScreen();
});

test('an admin changes a role', async () => {
  const { admin, staff } = await createBusiness();
  const app = await launchProfile(admin, staff);
  await pressControl('Edit employee');
  await screen.findByLabelText('Name');

  await choosePickerOption('Role', 'Manager');
  await pressControl('Save');

  await screen.findByText('Saved');
  await app.waitUntilSynced();
  expect(await admin.getRecord('user', staff.user.id)).toMatchObject({ role: 'manager' });
});

test('a user deactivated after seeing their last sync is refused by the server', async () => {
  const { manager, staff } = await createBusiness();
  await staff.pullAll();
  const app = await launchProfile(manager, staff);
  await screen.findByText(/^Staff · synced/);

  await pressControl('Deactivate');
  await screen.findByText(/^Their phone last synced on \d/);
  await pressControl('Deactivate');

  await screen.findByText('Inactive');
  await app.waitUntilSynced();
  expect((await staff.agent.get('/sync/pull')).clientError).toBe(true);
});

test('a reactivated user can sign in', async () => {
  const { manager, staff } = await createBusiness();
  await manager.applyItem(buildItem('user', 'update', { id: staff.user.id, active: false }));
  const app = await launchProfile(manager, staff);

  await pressControl('Reactivate');

  await screen.findByText('Sunil is active again');
  await app.waitUntilSynced();
  expect((await staff.agent.post('/auth/login').send(staff.credentials)).status).toBe(200);
});

test('a password that a manager reset signs the employee in', async () => {
  const { manager, staff } = await createBusiness();
  const credentials = { ...staff.credentials, password: buildCredentials().password };
  await launchProfile(manager, staff);

  await pressControl('Reset password');
  await enterText('New password', credentials.password);
  await pressControl('Save');

  await screen.findByText('Password reset. Tell Sunil the new one.');
  expect((await staff.agent.post('/auth/login').send(credentials)).status).toBe(200);
});

test("a manager has no action on an admin's account", async () => {
  const { admin, manager } = await createBusiness();

  await launchProfile(manager, admin);

  expect(screen.queryByLabelText('Edit employee')).toBeNull();
  expect(screen.queryByText(/^(Reset password|Deactivate)$/)).toBeNull();
});

test('the last admin cannot change their own role', async () => {
  const { admin } = await createBusiness();
  await launchProfile(admin, admin);
  await pressControl('Edit employee');
  await screen.findByLabelText('Name');
  await choosePickerOption('Role', 'Staff');

  await pressControl('Save');
  await pressControl('Change my role');

  expect(
    await screen.findByText('The business needs at least one active admin.'),
  ).toBeOnTheScreen();
});
