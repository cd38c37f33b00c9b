import { act, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { openScanner, scanBarcode } from './support/scanBarcode.js';
import { enterText, pressControl } from './support/userActions.js';

let business;
let soap;

beforeEach(async () => {
  business = await createBusiness();
  soap = await business.admin.applyItem(
    business.items.buildProduct({
      name: 'Soap',
      stockQty: 100,
      unitsPerCase: 24,
      barcode: '2001000001019',
    }),
  );
});

async function launchOnScreen(name, params = { productId: soap.id }) {
  const app = await launchSignedIn(business.manager);
  await app.openScreen(name, params);
  return app;
}

async function getServerStockQty(app, productId) {
  await app.waitUntilSynced();
  return (await business.admin.getRecord('product', productId)).stockQty;
}

test('a count in cases and pieces sets the stock', async () => {
  const app = await launchOnScreen('StockAdjustment');

  await pressControl('Count');
  await enterText('Cases', '3');
  await enterText('Pieces', '6');
  await screen.findByLabelText('Change: −22 pcs');
  await pressControl('Save');

  await screen.findByText('Stock updated');
  expect(await getServerStockQty(app, soap.id)).toBe(78);
});

test('removing more than the stock is refused and keeps the form', async () => {
  await launchOnScreen('StockAdjustment');

  await pressControl('Remove');
  await enterText('Cases', '5');
  await pressControl('Expired');
  await pressControl('Save');

  expect(await screen.findByText(/^Insufficient stock/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cases')).toHaveDisplayValue('5');
});

test('an offline adjustment appears in the history with its reason and author', async () => {
  const app = await launchOnScreen('ProductView');
  await screen.findByText('Opening stock');
  await app.setOnline(false);

  await pressControl('Adjust stock');
  await pressControl('Remove');
  await enterText('Pieces', '3');
  await pressControl('Damaged');
  await pressControl('Save');

  expect(await screen.findByText(/^Damaged · Manoj/)).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

test('a sale in the history opens its invoice', async () => {
  await business.staff.applyItem(business.items.buildSale());
  await launchOnScreen('ProductView', { productId: business.ids.product });

  await pressControl('Sold');

  expect(await screen.findByRole('heading', { name: 'INV-00001' })).toBeOnTheScreen();
});

test('one receipt adds stock to a scanned product and a chosen product', async () => {
  const app = await launchOnScreen('StockReceipt');

  await pressControl('Add Tea Gold 250 g');
  await enterText('Pieces of Tea Gold 250 g', '5');
  await scanBarcode(soap.barcode);
  await enterText('Cases of Soap', '2');
  await pressControl('Continue with 2 products');
  await pressControl('Add to stock');

  await screen.findByText('Stock updated');
  expect(await getServerStockQty(app, soap.id)).toBe(148);
  expect(await getServerStockQty(app, business.ids.product)).toBe(15);
});

test('repeated reads of one barcode add one case', async () => {
  await launchOnScreen('StockReceipt');
  const { onBarcodeScanned } = (await openScanner()).props;

  await act(async () => {
    onBarcodeScanned({ data: soap.barcode });
    onBarcodeScanned({ data: soap.barcode });
  });

  expect(await screen.findByLabelText('Cases of Soap')).toHaveDisplayValue('1');
});
