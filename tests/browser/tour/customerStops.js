const findShopId = (findRecord) =>
  findRecord('customer', ({ name }) => name === 'Ganesh Kirana').id;

function buildShopStop(name, login, screenName, controlKey) {
  async function openScreen({ navigate, findRecord, pressControl, t }) {
    await navigate(screenName, { customerId: findShopId(findRecord) });
    if (controlKey) await pressControl(t(controlKey));
  }
  return { name, login, openScreen };
}

function buildRouteStop(name, screenName) {
  const openScreen = ({ navigate, findRecord }) =>
    navigate(screenName, { routeId: findRecord('route').id });
  return { name, login: 'manager', openScreen };
}

export const CUSTOMER_STOPS = [
  { name: 'customers', login: 'manager', openScreen: ({ navigate }) => navigate('Customers') },
  buildShopStop('customer-form', 'manager', 'CustomerForm'),
  buildShopStop('customer-ledger', 'staff', 'CustomerLedger'),
  buildShopStop('customer-statement', 'staff', 'CustomerLedger', 'customers.statement.button'),
  buildShopStop('new-collection', 'staff', 'NewCollection'),
  {
    name: 'collection-view',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('CollectionView', {
        collectionId: findRecord('collection', ({ mode }) => mode === 'upi').id,
      }),
  },
  buildRouteStop('routes', 'Routes'),
  buildRouteStop('route-detail', 'RouteDetail'),
  buildRouteStop('route-form', 'RouteForm'),
  buildRouteStop('route-order', 'RouteOrder'),
];
