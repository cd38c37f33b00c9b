import AssignDayScreen from '../../screens/dayBooks/AssignDayScreen.js';
import CloseDayBookScreen from '../../screens/dayBooks/CloseDayBookScreen.js';
import DayBookFormScreen from '../../screens/dayBooks/DayBookFormScreen.js';
import DayBookScreen from '../../screens/dayBooks/DayBookScreen.js';
import DayBooksScreen from '../../screens/dayBooks/DayBooksScreen.js';
import ReceiveCashScreen from '../../screens/dayBooks/ReceiveCashScreen.js';

export const DAY_BOOK_SCREENS = {
  DayBook: DayBookScreen,
  DayBooks: DayBooksScreen,
  DayBookForm: DayBookFormScreen,
  AssignDay: AssignDayScreen,
  CloseDayBook: CloseDayBookScreen,
  ReceiveCash: ReceiveCashScreen,
};
