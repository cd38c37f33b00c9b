import { addDays } from '@pheri/domain/common/indiaDate.js';
import { hasUnsettledCash } from '@pheri/domain/dayBooks/dayBookCash.js';

const isOpen = (dayBook) => dayBook.status === 'open';
const isDeliveryRound = ({ status, deliveryRouteIds }) =>
  status !== 'closed' && deliveryRouteIds.length > 0;

const openHome = ({ navigate }) => navigate('Tabs', { screen: 'Home' });
const openDayBookTab = ({ navigate }) => navigate('Tabs', { screen: 'DayBookTab' });

/** Returns an `openScreen` that opens `screenName` for the day book that matches `predicate`. */
function createDayBookOpener(screenName, predicate) {
  return ({ navigate, findRecord }) =>
    navigate(screenName, { dayBookId: findRecord('dayBook', predicate).id });
}

export const DAY_STOPS = [
  { name: 'home-staff', login: 'staff', openScreen: openHome },
  { name: 'day-book', login: 'staff', openScreen: openDayBookTab },
  {
    name: 'day-book-entries',
    login: 'staff',
    async openScreen({ page, navigate, findRecord, t }) {
      await navigate('DayBook', { dayBookId: findRecord('dayBook', isOpen).id });
      await page.getByRole('radio', { name: t('dayBooks.entries') }).click();
    },
  },
  {
    name: 'no-order',
    login: 'staff',
    async openScreen({ navigate, pressControl, findRecord, t }) {
      await navigate('DayBook', { dayBookId: findRecord('dayBook', isOpen).id });
      await pressControl(t('entries.noOrder'));
    },
  },
  {
    name: 'close-day-book',
    login: 'staff',
    openScreen: createDayBookOpener('CloseDayBook', isOpen),
  },
  { name: 'earlier-day-books', login: 'staff', openScreen: ({ navigate }) => navigate('DayBooks') },
  { name: 'home-manager', login: 'manager', openScreen: openHome },
  { name: 'day-books', login: 'manager', openScreen: openDayBookTab },
  {
    name: 'day-book-filters',
    login: 'manager',
    async openScreen({ navigate, pressControl, t }) {
      await navigate('DayBooks');
      await pressControl(t('dayBooks.filter'));
    },
  },
  {
    name: 'day-book-form',
    login: 'manager',
    openScreen: createDayBookOpener('DayBookForm', isDeliveryRound),
  },
  {
    name: 'assign-day',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('AssignDay', { date: addDays(findRecord('dayBook', isOpen).date, 1) }),
  },
  {
    name: 'closed-day-book',
    login: 'manager',
    openScreen: createDayBookOpener('DayBook', hasUnsettledCash),
  },
  {
    name: 'receive-cash',
    login: 'manager',
    openScreen: createDayBookOpener('ReceiveCash', hasUnsettledCash),
  },
];
