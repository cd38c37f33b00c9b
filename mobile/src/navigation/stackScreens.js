import { CATALOG_SCREENS } from './stacks/catalogScreens.js';
import { CUSTOMER_SCREENS } from './stacks/customerScreens.js';
import { DAY_BOOK_SCREENS } from './stacks/dayBookScreens.js';
import { INVOICE_SCREENS } from './stacks/invoiceScreens.js';
import { REPORT_SCREENS } from './stacks/reportScreens.js';
import { REVIEW_SCREENS } from './stacks/reviewScreens.js';
import { ROUTE_SCREENS } from './stacks/routeScreens.js';
import { SALE_SCREENS } from './stacks/saleScreens.js';
import { SETTINGS_SCREENS } from './stacks/settingsScreens.js';
import { TEAM_SCREENS } from './stacks/teamScreens.js';
import { TRANSFER_SCREENS } from './stacks/transferScreens.js';

/** Every screen above the tabs, by route name. Route parameters are ids, not records. */
export const STACK_SCREENS = {
  ...CATALOG_SCREENS,
  ...CUSTOMER_SCREENS,
  ...DAY_BOOK_SCREENS,
  ...INVOICE_SCREENS,
  ...REPORT_SCREENS,
  ...REVIEW_SCREENS,
  ...ROUTE_SCREENS,
  ...SALE_SCREENS,
  ...SETTINGS_SCREENS,
  ...TEAM_SCREENS,
  ...TRANSFER_SCREENS,
};
