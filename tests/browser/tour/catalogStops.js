const PRODUCT_NAME = 'Ujlo Detergent Bar 200 g';

const openProducts = ({ navigate }, params) => navigate('Tabs', { screen: 'Products', params });

function openForProduct({ navigate, findRecord }, screenName) {
  const product = findRecord('product', ({ name }) => name === PRODUCT_NAME);
  return navigate(screenName, { productId: product.id });
}

function openPriceList({ navigate, findRecord }) {
  const priceList = findRecord('priceList', ({ name }) => name === 'Wholesale');
  return navigate('PriceListView', { priceListId: priceList.id });
}

function fillField({ page, t }, labelKey, text) {
  return page.getByLabel(t(labelKey), { exact: true }).filter({ visible: true }).last().fill(text);
}

async function startReceipt(tour) {
  await tour.navigate('StockReceipt');
  await fillField(tour, 'products.search', 'detergent');
  await tour.pressControl(tour.t('sales.item.add', { name: PRODUCT_NAME }));
}

/** Without a global BarcodeDetector, expo-camera's web build downloads a decoder. */
function stubBarcodeDetector() {
  globalThis.BarcodeDetector = class {
    detect = async () => [];
  };
}

export const CATALOG_STOPS = [
  {
    name: 'products',
    login: 'manager',
    openScreen: (tour) => openProducts(tour, { filter: 'all' }),
  },
  {
    name: 'products-low-stock',
    login: 'staff',
    openScreen: (tour) => openProducts(tour, { filter: 'lowStock' }),
  },
  {
    name: 'barcode-scanner',
    login: 'manager',
    async openScreen(tour) {
      await tour.page.evaluate(stubBarcodeDetector);
      await openProducts(tour);
      await tour.pressControl(tour.t('products.scanner.title'));
      await fillField(tour, 'products.scanner.typeCode', '2009999999997');
      await tour.pressControl(tour.t('products.scanner.useCode'));
    },
  },
  { name: 'product', login: 'manager', openScreen: (tour) => openForProduct(tour, 'ProductView') },
  { name: 'new-product', login: 'manager', openScreen: ({ navigate }) => navigate('ProductForm') },
  {
    name: 'edit-product',
    login: 'manager',
    openScreen: (tour) => openForProduct(tour, 'ProductForm'),
  },
  { name: 'categories', login: 'manager', openScreen: ({ navigate }) => navigate('Categories') },
  {
    name: 'stock-adjustment',
    login: 'manager',
    async openScreen(tour) {
      await openForProduct(tour, 'StockAdjustment');
      await tour.pressControl(tour.t('stock.adjustment.modes.remove'));
      await fillField(tour, 'stock.pieces', '6');
    },
  },
  { name: 'stock-receipt', login: 'manager', openScreen: startReceipt },
  {
    name: 'stock-receipt-confirmation',
    login: 'manager',
    async openScreen(tour) {
      await startReceipt(tour);
      await tour.pressControl(tour.t('stock.receipt.review', { count: 1 }));
    },
  },
  { name: 'price-lists', login: 'manager', openScreen: ({ navigate }) => navigate('PriceLists') },
  { name: 'price-list', login: 'manager', openScreen: openPriceList },
  {
    name: 'list-price',
    login: 'manager',
    async openScreen(tour) {
      await openPriceList(tour);
      await fillField(tour, 'products.search', 'detergent');
      await tour.pressControl(PRODUCT_NAME);
    },
  },
  {
    name: 'price-change',
    login: 'manager',
    async openScreen(tour) {
      await tour.navigate('PriceChange');
      await fillField(tour, 'pricing.change.percentage', '3');
    },
  },
  { name: 'schemes', login: 'manager', openScreen: ({ navigate }) => navigate('Schemes') },
  {
    name: 'new-scheme',
    login: 'manager',
    openScreen: (tour) => openForProduct(tour, 'SchemeForm'),
  },
  {
    name: 'scheme-end',
    login: 'manager',
    async openScreen({ navigate, pressControl }) {
      await navigate('Schemes');
      await pressControl(PRODUCT_NAME);
    },
  },
];
