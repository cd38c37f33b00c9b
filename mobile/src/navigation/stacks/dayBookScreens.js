export const DAY_BOOK_SCREENS = {};
