import { addDays, getWeekday } from '@pheri/domain/common/indiaDate.js';
import { PAISE_PER_RUPEE } from '@pheri/domain/common/money.js';
import { buildGstin, buildPhoneNumber } from './businessProfile.js';
import { requireByName } from './createCatalog.js';
import {
  FIXED_SHOPS,
  PRICE_LIST_NAME_BY_SUFFIX,
  ROUTES,
  SHOP_NAME_PARTS,
  SHOPS_PER_ROUTE,
} from './routeData.js';

const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];
const TUESDAY_THURSDAY_SATURDAY = [2, 4, 6];
const CREDIT_LIMITS_PAISE = [0, 1_500_000, 2_000_000, 2_500_000, 5_000_000];
const USUAL_PRODUCT_COUNT = 12;
// About 45 m.
const SHOP_SPACING_DEGREES = 0.0004;

function listShopNames() {
  const splitList = (text) => text.split(/,\s+/);
  return SHOP_NAME_PARTS.flatMap(({ prefixes, suffixes }) =>
    splitList(prefixes).flatMap((prefix) =>
      splitList(suffixes).map((suffix) => ({ name: `${prefix} ${suffix}`, suffix })),
    ),
  );
}

function buildIdentityFields({ name, suffix }, serialNumber, priceLists) {
  const priceListName = PRICE_LIST_NAME_BY_SUFFIX[suffix];
  if (!priceListName) return { name };
  const priceListId = requireByName(priceLists, priceListName).id;
  return { name, priceListId, gstin: buildGstin('27', serialNumber) };
}

function buildLocationFields(random, { name, lat, lng }, shopIndex) {
  const address = `Shop ${random.getInteger(1, 90)}, ${name}, Nashik`;
  if (shopIndex > 0 && random.getBoolean(0.15)) return { address };
  return {
    address,
    lat: Number((lat + shopIndex * SHOP_SPACING_DEGREES).toFixed(6)),
    lng: Number((lng + random.getInteger(-3, 3) * SHOP_SPACING_DEGREES).toFixed(6)),
  };
}

function buildBalanceFields(random, startDate) {
  const openingRupees = random.getBoolean(0.6) ? random.getInteger(500, 12_000) : 0;
  return {
    creditLimitPaise: random.pickItem(CREDIT_LIMITS_PAISE),
    openingBalancePaise: openingRupees * PAISE_PER_RUPEE,
    openingBalanceDate: addDays(startDate, -random.getInteger(1, 60)),
  };
}

/** Returns how a shop buys and pays. Each probability is for one visit. */
function buildBehaviour(random, products, { usualProductNames, ...fixedBehaviour }) {
  const paysLate = random.getBoolean(0.2);
  return {
    saleProbability: 0.6,
    orderProbability: 0.25,
    creditProbability: paysLate ? 0.2 : 0.6,
    collectionProbability: paysLate ? 0.04 : 0.4,
    usualProducts:
      usualProductNames?.map((name) => requireByName(products, name)) ??
      random.pickItems(products, USUAL_PRODUCT_COUNT),
    ...fixedBehaviour,
  };
}

async function createRouteShops(session, setup, { route, routeIndex, unusedNames }) {
  const { random } = session;
  const shops = [];
  for (let shopIndex = 0; shopIndex < SHOPS_PER_ROUTE; shopIndex += 1) {
    const serialNumber = 1001 + routeIndex * SHOPS_PER_ROUTE + shopIndex;
    const { fields, ...fixedBehaviour } = FIXED_SHOPS[route.name]?.[shopIndex] ?? {};
    const { id, name } = await session.createRecord(setup.admin, 'customer', {
      routeId: route.id,
      phone: fields || random.getBoolean(0.9) ? buildPhoneNumber(serialNumber) : null,
      ...buildLocationFields(random, ROUTES[routeIndex], shopIndex),
      ...buildBalanceFields(random, setup.startDate),
      ...(fields ?? buildIdentityFields(unusedNames.pop(), serialNumber, setup.priceLists)),
    });
    const behaviour = buildBehaviour(random, setup.products, fixedBehaviour);
    shops.push({ id, name, routeId: route.id, isFixed: Boolean(fields), ...behaviour });
  }
  return shops;
}

function listWeekdaySets(today) {
  return TUESDAY_THURSDAY_SATURDAY.includes(getWeekday(today))
    ? [TUESDAY_THURSDAY_SATURDAY, MONDAY_WEDNESDAY_FRIDAY]
    : [MONDAY_WEDNESDAY_FRIDAY, TUESDAY_THURSDAY_SATURDAY];
}

/** Creates the routes and their customers. A shop is a customer's id with its buying behaviour. */
export async function createRoutes(session, setup) {
  const { admin, salespeople, today } = setup;
  const weekdaySets = listWeekdaySets(today);
  const unusedNames = session.random.pickItems(listShopNames(), Infinity);
  const routes = [];
  const shops = [];

  for (const [routeIndex, { name, area }] of ROUTES.entries()) {
    const route = await session.createRecord(admin, 'route', {
      name,
      area,
      defaultEmployeeId: salespeople[Math.floor(routeIndex / weekdaySets.length)].id,
      visitWeekdays: weekdaySets[routeIndex % weekdaySets.length],
    });
    const routeShops = await createRouteShops(session, setup, { route, routeIndex, unusedNames });
    const customerOrder = routeShops.map((shop) => shop.id);
    await session.updateRecord(admin, 'route', { id: route.id, customerOrder });
    routes.push(route);
    shops.push(...routeShops);
  }
  return { routes, shops };
}
