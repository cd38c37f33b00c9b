import { NOTIFICATION_TYPES } from '@pheri/domain/notifications/notificationTypes.js';
import approval from './approval.json';
import attendance from './attendance.json';
import auth from './auth.json';
import collections from './collections.json';
import common from './common.json';
import customers from './customers.json';
import dayBooks from './dayBooks.json';
import deliveries from './deliveries.json';
import documents from './documents.json';
import entries from './entries.json';
import errors from './errors.json';
import home from './home.json';
import incentives from './incentives.json';
import invoices from './invoices.json';
import media from './media.json';
import notifications from './notifications.json';
import pricing from './pricing.json';
import products from './products.json';
import reports from './reports.json';
import returns from './returns.json';
import review from './review.json';
import routes from './routes.json';
import sales from './sales.json';
import settings from './settings.json';
import stock from './stock.json';
import sync from './sync.json';
import team from './team.json';
import transfer from './transfer.json';
import validation from './validation.json';

const notificationTypes = Object.fromEntries(
  Object.entries(NOTIFICATION_TYPES).map(([type, { title, body }]) => [type, { title, body }]),
);

export const en = {
  approval,
  attendance,
  auth,
  collections,
  common,
  customers,
  dayBooks,
  deliveries,
  documents,
  entries,
  errors,
  home,
  incentives,
  invoices,
  media,
  notificationTypes,
  notifications,
  pricing,
  products,
  reports,
  returns,
  review,
  routes,
  sales,
  settings,
  stock,
  sync,
  team,
  transfer,
  validation,
};
