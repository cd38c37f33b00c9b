import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { openTab, pressControl } from './support/userActions.js';

async function pickFile(app, kind, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  app.phone.device.documentPicker.pickSpreadsheet.mockResolvedValue({
    fileName: 'list',
    mimeType: 'application/octet-stream',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await app.openScreen('Import', { kind });
  await pressControl('Choose file');
}

async function confirmImport(label) {
  await pressControl(label);
  await screen.findByText('The import is finished.');
}

test('an import saves the rows and lists the cell that it left out', async () => {
  const { manager } = await createBusiness();
  await pickFile(await launchSignedIn(manager), 'products', 'Item,Price,HSN\nSalt,Rs. 28.50,100');

  await confirmImport('Import 1 product');

  expect(screen.getByText(/An HSN code has 4, 6 or 8 digits/)).toBeOnTheScreen();
  expect(await manager.listRecords('product')).toContainEqual(
    expect.objectContaining({ name: 'Salt', pricePaise: 2850, hsnCode: null }),
  );
});

test('the user maps a name column whose header is unknown', async () => {
  const { manager } = await createBusiness();
  await pickFile(await launchSignedIn(manager), 'customers', 'Dukan,Balance\nOm Stores,500 Cr');

  await pressControl('Dukan');
  await pressControl('Name');
  await confirmImport('Import 1 shop');

  expect(await manager.listRecords('customer')).toContainEqual(
    expect.objectContaining({ name: 'Om Stores', balancePaise: -50_000 }),
  );
});

test('shops without a route go to the route that the user picks', async () => {
  const { manager, ids } = await createBusiness();
  await pickFile(await launchSignedIn(manager), 'customers', 'Name\nOm Stores');

  await fireEventAsync.press(await screen.findByLabelText('Route for shops that have none'));
  await pressControl('Station Road');
  await confirmImport('Import 1 shop');

  expect(await manager.listRecords('customer')).toContainEqual(
    expect.objectContaining({ name: 'Om Stores', routeId: ids.route }),
  );
});

test('a PDF gets a message that says what to do', async () => {
  const { manager } = await createBusiness();

  await pickFile(await launchSignedIn(manager), 'products', '%PDF-1.7\n');

  expect(await screen.findByText(/Export the list again as Excel/)).toBeOnTheScreen();
});

test.each(['products', 'customers'])('exported %s import unchanged', async (kind) => {
  const { manager, staff, items } = await createBusiness();
  await staff.applyItem(items.buildSale());
  const app = await launchSignedIn(manager);
  const { shareBytes } = app.phone.device.share;
  await openTab('More');
  await pressControl('Import and export');
  await pressControl(`Export ${kind}`);
  await waitFor(() => expect(shareBytes).toHaveBeenCalled());

  await pickFile(app, kind, shareBytes.mock.lastCall[0].bytes);

  expect(await screen.findByText('1 unchanged')).toBeOnTheScreen();
  expect(screen.getByText('Errors (0)')).toBeOnTheScreen();
  expect(screen.queryByText(/Columns not used/)).toBeNull();
});
