import { sortBy, sumBy } from '@pheri/domain/common/lists.js';
import { hasUnsettledCash, isLeftOpen } from '@pheri/domain/dayBooks/dayBookCash.js';
import { summarizeUnsettledCash } from '@pheri/domain/overview/overviewFigures.js';
import { filterProducts } from '@pheri/domain/products/filterProducts.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { sumUnbookedPaise } from '../../services/review/listReviewEntries.js';

function describeReview(t, entries) {
  const amountPaise = sumUnbookedPaise(entries);
  return {
    icon: 'alert-circle-outline',
    iconTone: 'warning',
    title: t('home.attention.review', { count: entries.length }),
    subtitle: amountPaise > 0 && t('home.attention.reviewAmount', { amountPaise }),
    destination: ['NeedsReview'],
  };
}

/** Returns the route of the only day book, or of the list filtered by `preset`. */
function getDayBookDestination(dayBooks, preset) {
  return dayBooks.length === 1
    ? ['DayBook', { dayBookId: dayBooks[0].id }]
    : ['DayBooks', { preset }];
}

function describeUnsettledCash(t, dayBooks) {
  const { unreceivedPaise, shortPaise, extraPaise } = summarizeUnsettledCash(dayBooks);
  return {
    icon: 'cash-clock',
    iconTone: 'error',
    title: t('home.attention.cash', { count: dayBooks.length }),
    subtitle: joinDetails(
      unreceivedPaise > 0 && t('home.attention.cashNotReceived', { amountPaise: unreceivedPaise }),
      shortPaise > 0 && t('dayBooks.cash.short', { amountPaise: shortPaise }),
      extraPaise > 0 && t('dayBooks.cash.extra', { amountPaise: extraPaise }),
    ),
    destination: getDayBookDestination(dayBooks, 'cashDue'),
  };
}

function describeLeftOpen(t, dayBooks) {
  const [oldest] = sortBy(dayBooks, (dayBook) => dayBook.date);
  return {
    icon: 'book-clock-outline',
    iconTone: 'warning',
    title: t('home.attention.leftOpen', { count: dayBooks.length }),
    subtitle: joinDetails(oldest.routeName, t('format.dayDate', { value: oldest.date })),
    destination: getDayBookDestination(dayBooks, 'leftOpen'),
  };
}

function describeLowStock(t, products) {
  const [lowest] = sortBy(products, (product) => product.stockQty);
  const { name, stockQty } = lowest;
  return {
    icon: 'package-variant',
    iconTone: 'error',
    title: t('home.attention.lowStock', { count: products.length }),
    subtitle:
      stockQty > 0
        ? t('home.attention.stockLeft', { name, quantity: describeQuantity(t, lowest, stockQty) })
        : t('home.attention.outOfStock', { name }),
    destination: ['Products', { filter: 'lowStock' }],
  };
}

function describeOrders(t, orders) {
  const [{ date }] = sortBy(orders, (order) => order.date);
  const amountPaise = sumBy(orders, (order) => order.totalPaise);
  return {
    icon: 'truck-delivery-outline',
    iconTone: 'info',
    title: t('dayBooks.ordersToDeliver', { count: orders.length }),
    subtitle: t('home.attention.orders', { amountPaise, date }),
    destination: ['Deliveries'],
  };
}

/** Returns what a manager should act on, each as ListRow props plus the `destination` route. */
export function listAttentionItems(t, { reviewEntries, dayBooks, products, orders, today }) {
  return [
    [describeReview, reviewEntries],
    [describeUnsettledCash, dayBooks.filter(hasUnsettledCash)],
    [describeLeftOpen, dayBooks.filter((dayBook) => isLeftOpen(dayBook, today))],
    [describeLowStock, filterProducts(products, 'lowStock')],
    [describeOrders, orders],
  ]
    .filter(([, records]) => records.length > 0)
    .map(([describeRecords, records]) => describeRecords(t, records));
}
