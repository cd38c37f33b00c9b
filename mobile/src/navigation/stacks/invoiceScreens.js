export const INVOICE_SCREENS = {};
