import { addDays, toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { buildCreateItem } from '@pheri/domain/testing/items.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

const TEA_NAME = 'Tea Gold 250 g';

let business;

beforeEach(async () => {
  business = await createBusiness();
});

async function launchAsManager(screenName, params) {
  const app = await launchSignedIn(business.manager);
  await app.openScreen(screenName, params);
  return app;
}

async function listServerRecords(app, entity) {
  await app.waitUntilSynced();
  return business.admin.listRecords(entity);
}

function addRunningScheme() {
  const endDate = addDays(toIndiaDate(new Date()), 10);
  return business.admin.applyItem(business.items.buildScheme({ freeQty: 1, endDate }));
}

describe('price lists', () => {
  const addPriceList = () =>
    business.admin.applyItem(buildCreateItem('priceList', { name: 'Hotels' }));

  test('a new list takes its own price for a product', async () => {
    const app = await launchAsManager('PriceLists');

    await pressControl('New price list');
    await enterText('Name', 'Wholesale');
    await pressControl('Add');
    await pressControl(TEA_NAME);
    await enterText('Price', '47.50');
    await pressControl('Save');

    await screen.findByText('₹47.50');
    expect(await listServerRecords(app, 'product')).toMatchObject([
      { pricePaise: 5000, listPrices: [{ pricePaise: 4750 }] },
    ]);
  });

  test('a list cannot be deleted once a customer is added to it', async () => {
    await launchAsManager('PriceListView', { priceListId: (await addPriceList()).id });
    await pressControl('Shops (0)');
    await pressControl('Add a shop');
    await pressControl('Ganesh Kirana');
    await screen.findByText('Shops (1)');

    await pressControl('More actions');
    await pressControl('Delete');

    expect(await screen.findByText(/^1 shop uses this price list/)).toBeOnTheScreen();
  });

  test('an unused list can be deleted', async () => {
    await addPriceList();
    const app = await launchAsManager('PriceLists');
    await pressControl('Hotels');

    await pressControl('More actions');
    await pressControl('Delete');
    await screen.findByText('Delete Hotels?');
    await pressControl('Delete');

    await screen.findByText('No price lists yet');
    expect(await listServerRecords(app, 'priceList')).toEqual([]);
  });
});

test('a percentage change saves the previewed price', async () => {
  const app = await launchAsManager('PriceChange');

  await enterText('Percentage', '2.5');
  await screen.findByText('₹51.25');
  await pressControl('Save new prices');
  await pressControl('Change prices');

  await screen.findByText('Prices changed');
  expect(await listServerRecords(app, 'product')).toMatchObject([{ pricePaise: 5125 }]);
});

describe('schemes', () => {
  test('switching to a discount saves it without the free quantity', async () => {
    const app = await launchAsManager('SchemeForm', { productId: business.ids.product });

    await enterText('Pieces bought', '12');
    await enterText('Pieces free', '1');
    await pressControl('Percent off');
    await enterText('Discount', '2');
    await pressControl('Save');

    await screen.findByText(/^The scheme runs from/);
    expect(await listServerRecords(app, 'scheme')).toMatchObject([
      { minQty: 12, freeQty: null, discountBp: 200 },
    ]);
  });

  test('a scheme without a benefit shows an error and keeps the form', async () => {
    await launchAsManager('SchemeForm', { productId: business.ids.product });
    await enterText('Pieces bought', '12');

    await pressControl('Save');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pieces bought')).toHaveDisplayValue('12');
  });

  test('the end date of a running scheme can be changed', async () => {
    const endDate = addDays((await addRunningScheme()).endDate, 5);
    const app = await launchAsManager('Schemes');

    await pressControl('10 + 1 free');
    await fireEventAsync.press(await screen.findByLabelText('Last day'));
    await enterText('Date picker', endDate);
    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await listServerRecords(app, 'scheme')).toMatchObject([{ endDate }]);
  });

  test('a withdrawn scheme is listed as ended', async () => {
    await addRunningScheme();
    await launchAsManager('Schemes');

    await pressControl('10 + 1 free');
    await pressControl('Withdraw now');
    await pressControl('Withdraw');

    expect(await screen.findByText('Ended (1)')).toBeOnTheScreen();
  });
});
