import { buildCreateItem } from '@pheri/domain/testing/items.js';
import { screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { openScanner, scanBarcode } from './support/scanBarcode.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const TEA_NAME = 'Tea Gold 250 g';
const UPC_A_CODE = '036000291452';

let business;

beforeEach(async () => {
  business = await createBusiness();
});

const addProduct = (fields) => business.admin.applyItem(business.items.buildProduct(fields));

async function findServerProduct(app, name) {
  await app.waitUntilSynced();
  return (await business.admin.listRecords('product')).find((product) => product.name === name);
}

async function launchOnProducts(user = business.admin) {
  const app = await launchSignedIn(user);
  await openTab('Products');
  return app;
}

async function fillProductForm(name, price) {
  await enterText('Name', name);
  await enterText('Price', price);
  await pressControl('18%');
}

async function requestDeletion(name) {
  await pressControl(name);
  await pressControl('More actions');
  await pressControl('Delete');
}

describe('the product form', () => {
  test('a product added offline reaches the server with its new category', async () => {
    const app = await launchOnProducts();
    await app.setOnline(false);

    await pressControl('Add product');
    await fillProductForm('Bath Soap 100 g', '₹ 1,031.5');
    await enterText('Opening stock', '30');
    await pressControl('New category');
    await enterText('Name', 'Soaps');
    await pressControl('Add');
    await pressControl('More details');
    await enterText('Pieces in a case', '12');
    await pressControl('Save');
    await screen.findByText('2 cases 6 pcs');
    await app.setOnline(true);

    const product = await findServerProduct(app, 'Bath Soap 100 g');
    expect(product).toMatchObject({
      sku: 'BAT-SOA-100',
      pricePaise: 103_150,
      taxRateBp: 1800,
      stockQty: 30,
    });
    expect(await business.admin.getRecord('category', product.categoryId)).toMatchObject({
      name: 'Soaps',
    });
  });

  test('an invalid price shows an error and keeps the form', async () => {
    await launchOnProducts();
    await pressControl('Add product');
    await fillProductForm('Soap', '12,50');

    await pressControl('Save');

    expect(await screen.findByText('Enter an amount such as 1,250.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soap');
  });

  test('a duplicate SKU names the product that has it', async () => {
    await launchOnProducts();
    await pressControl('Add product');
    await enterText('SKU', 'tea-250');
    await fillProductForm('Soap', '12');

    await pressControl('Save');

    expect(await screen.findByText(`${TEA_NAME} already has the SKU tea-250.`)).toBeOnTheScreen();
  });

  test('an edit accepts a GST rate that is not offered', async () => {
    const app = await launchSignedIn(business.manager);
    await app.openScreen('ProductForm', { productId: business.ids.product });

    await pressControl('Other');
    await enterText('Other GST rate', '12');
    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await findServerProduct(app, TEA_NAME)).toMatchObject({ taxRateBp: 1200 });
  });
});

describe('the product list', () => {
  test('the low-stock filter omits products above their reorder level', async () => {
    await addProduct({ name: 'Salt', stockQty: 3, reorderLevel: 5 });
    await launchOnProducts();

    await pressControl('Low stock (1)');

    expect(screen.getByText('Salt')).toBeOnTheScreen();
    expect(screen.queryByText(TEA_NAME)).toBeNull();
  });

  test('staff see a product without controls that change it', async () => {
    await launchOnProducts(business.staff);
    expect(screen.queryByLabelText('Add product')).toBeNull();

    await pressControl(TEA_NAME);

    expect(await screen.findByLabelText('SKU: TEA-250')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Adjust stock)$/)).toBeNull();
  });
});

describe('deletion', () => {
  test('deleting the only product shows the empty catalog', async () => {
    await launchOnProducts();

    await requestDeletion(TEA_NAME);
    await screen.findByText(`Delete ${TEA_NAME}?`);
    await pressControl('Delete');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  });

  test('a product with transactions is deactivated instead, with no review item', async () => {
    await business.staff.applyItem(business.items.buildSale());
    const app = await launchOnProducts();

    await requestDeletion(TEA_NAME);
    await screen.findByText(/has bills or stock entries/);
    await pressControl('Deactivate');

    await screen.findByText('Inactive');
    expect(await findServerProduct(app, TEA_NAME)).toMatchObject({ active: false });
    expect(await business.admin.listRecords('reviewItem')).toEqual([]);
  });

  test('deleting a category keeps its products', async () => {
    const category = await business.admin.applyItem(buildCreateItem('category', { name: 'Soaps' }));
    await addProduct({ name: 'Soap', categoryId: category.id });
    const app = await launchSignedIn(business.manager);
    await app.openScreen('Categories');

    await pressControl('Delete Soaps');
    await pressControl('Delete');

    await screen.findByText('No categories yet');
    expect(await findServerProduct(app, 'Soap')).toMatchObject({ categoryId: null });
  });
});

describe('scanning', () => {
  test('a UPC-A barcode that is read as EAN-13 opens its product', async () => {
    await addProduct({ sku: 'SOAP', barcode: UPC_A_CODE });
    await launchOnProducts(business.staff);

    await scanBarcode(`0${UPC_A_CODE}`);

    expect(await screen.findByLabelText('SKU: SOAP')).toBeOnTheScreen();
  });

  test('a barcode that two products share asks which one', async () => {
    await addProduct({ name: 'Soap', barcode: UPC_A_CODE });
    await addProduct({ name: 'Soap offer pack', sku: 'OFFER', barcode: UPC_A_CODE });
    await launchOnProducts(business.staff);

    await scanBarcode(UPC_A_CODE);
    await screen.findByText('These products share this barcode. Choose one.');
    await pressControl('OFFER');

    expect(await screen.findByLabelText('SKU: OFFER')).toBeOnTheScreen();
  });

  test('an unknown barcode starts a new product with that barcode', async () => {
    await launchOnProducts();

    await scanBarcode(UPC_A_CODE);
    await pressControl('Add as a new product');

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(UPC_A_CODE);
  });

  test('a scan fills the barcode of the product form', async () => {
    const app = await launchSignedIn(business.manager);
    await app.openScreen('ProductForm', { productId: business.ids.product });

    await scanBarcode(UPC_A_CODE);

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(UPC_A_CODE);
  });

  test('a denied camera permission offers Settings', async () => {
    const { device } = (await launchOnProducts(business.staff)).phone;
    device.camera.requestPermission.mockResolvedValue(false);

    await pressControl('Scan barcode');
    await pressControl('Open Settings');

    expect(device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the torch button enables the torch', async () => {
    await launchOnProducts(business.staff);
    const camera = await openScanner();

    await pressControl('Turn the torch on');

    expect(camera).toHaveProp('enableTorch', true);
  });
});
