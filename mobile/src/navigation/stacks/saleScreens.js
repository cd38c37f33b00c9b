export const SALE_SCREENS = {};
