const SCHEME_PRODUCT_NAME = 'Ujlo Detergent Bar 200 g';

function openNewSale({ navigate, findRecord }, customerName = 'Ganesh Kirana') {
  const customer = findRecord('customer', ({ name }) => name === customerName);
  const dayBook = findRecord(
    'dayBook',
    ({ routeId, status }) => routeId === customer.routeId && status === 'open',
  );
  return navigate('NewSale', { customerId: customer.id, dayBookId: dayBook.id });
}

/** Sets the same quantity each time, since the draft of an earlier stop may still exist. */
async function enterSale(tour, customerName) {
  const { page, pressControl, t } = tour;
  const name = SCHEME_PRODUCT_NAME;
  const addButton = page.getByLabel(t('sales.item.add', { name }), { exact: true });
  const quantityInput = page.getByLabel(t('sales.item.quantityOf', { name }), { exact: true });
  await openNewSale(tour, customerName);
  await page.getByLabel(t('products.search')).filter({ visible: true }).fill(name);
  await addButton.or(quantityInput).click();
  await quantityInput.fill('22');
  await pressControl(t('common.clear'));
  await pressControl(t('sales.usual'));
}

async function openPayment(tour, paymentMode, customerName) {
  await enterSale(tour, customerName);
  await tour.pressControl(tour.t('sales.repeat'));
  await tour.pressControl(tour.t('sales.payment.title'));
  await tour.pressControl(tour.t(`entries.paymentModes.${paymentMode}`));
}

function openDelivery({ navigate, findRecord }) {
  return navigate('DeliverOrder', {
    saleId: findRecord('sale', ({ status }) => status === 'confirmed').id,
  });
}

export const SALE_STOPS = [
  {
    name: 'new-sale-day-book',
    login: 'manager',
    openScreen: ({ navigate }) => navigate('NewSale'),
  },
  { name: 'new-sale-customer', login: 'staff', openScreen: ({ navigate }) => navigate('NewSale') },
  { name: 'new-sale', login: 'staff', openScreen: (tour) => enterSale(tour) },
  {
    name: 'new-sale-item',
    login: 'manager',
    async openScreen(tour) {
      await enterSale(tour);
      await tour.pressControl(tour.t('sales.added'));
      await tour.pressControl(SCHEME_PRODUCT_NAME);
    },
  },
  {
    name: 'new-sale-discount',
    login: 'staff',
    async openScreen(tour) {
      await openNewSale(tour);
      await tour.pressControl(tour.t('sales.terms.title'));
    },
  },
  {
    name: 'payment',
    login: 'staff',
    openScreen: (tour) => openPayment(tour, 'cash'),
  },
  {
    name: 'payment-upi',
    login: 'staff',
    openScreen: (tour) => openPayment(tour, 'upi'),
  },
  {
    name: 'payment-over-limit',
    login: 'staff',
    openScreen: (tour) => openPayment(tour, 'credit', 'श्री बालाजी प्रोविजन'),
  },
  { name: 'deliveries', login: 'manager', openScreen: ({ navigate }) => navigate('Deliveries') },
  { name: 'deliver-order', login: 'staff', openScreen: openDelivery },
  {
    name: 'deliver-order-refusal',
    login: 'staff',
    async openScreen(tour) {
      await openDelivery(tour);
      await tour.pressControl(tour.t('deliveries.hasRefusal'));
    },
  },
];
