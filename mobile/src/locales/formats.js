import { formatDate, toIndiaDateTime } from '@pheri/domain/common/indiaDate.js';
import { formatInteger, formatMoney, formatShortMoney } from '@pheri/domain/common/money.js';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';

const DATE_LOCALES = { en: enIN, hi };

const createDateFormat = (pattern) => (date, language) =>
  formatDate(date, pattern, DATE_LOCALES[language]);
const createTimeFormat = (pattern) => (time, language) =>
  formatDate(toIndiaDateTime(time), pattern, DATE_LOCALES[language]);

/** Used in locale files as `{{totalPaise, money}}`, and alone as `t('format.date', { value })`. */
const FORMATS = {
  money: formatShortMoney,
  exactMoney: formatMoney,
  integer: formatInteger,
  percent: (basisPoints) => `${basisPoints / 100}%`,
  date: createDateFormat('d MMM yyyy'),
  shortDate: createDateFormat('d MMM'),
  dayDate: createDateFormat('EEE d MMM'),
  weekday: createDateFormat('EEEE'),
  shortWeekday: createDateFormat('EEE'),
  month: createDateFormat('MMMM yyyy'),
  shortMonth: createDateFormat('MMM'),
  time: createTimeFormat('h:mm aaa'),
  dateAndTime: createTimeFormat('d MMM yyyy, h:mm aaa'),
};

export function addFormats(i18n) {
  for (const [name, formatValue] of Object.entries(FORMATS)) {
    i18n.services.formatter.add(name, formatValue);
    for (const language of Object.keys(DATE_LOCALES)) {
      i18n.addResource(language, 'translation', `format.${name}`, `{{value, ${name}}}`);
    }
  }
}
