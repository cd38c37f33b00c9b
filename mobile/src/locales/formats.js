import { formatDate, toIndiaDateTime } from '@pheri/domain/common/indiaDate.js';
import { formatInteger, formatMoney, formatShortMoney } from '@pheri/domain/common/money.js';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';

const DATE_LOCALES = { en: enIN, hi };

const createDateFormat = (pattern) => (date, language) =>
  formatDate(date, pattern, DATE_LOCALES[language]);
const formatFullDate = createDateFormat('d MMM yyyy');

// Everyday Hindi also says am and pm; the locale's own words for them are formal.
const formatClockTime = (time) => formatDate(toIndiaDateTime(time), 'h:mm aaa');

/** Used in locale files as `{{totalPaise, money}}`, and alone as `t('format.date', { value })`. */
const FORMATS = {
  money: formatShortMoney,
  exactMoney: formatMoney,
  integer: formatInteger,
  percent: (basisPoints) => `${basisPoints / 100}%`,
  date: formatFullDate,
  shortDate: createDateFormat('d MMM'),
  dayDate: createDateFormat('EEE d MMM'),
  weekday: createDateFormat('EEEE'),
  shortWeekday: createDateFormat('EEE'),
  month: createDateFormat('MMMM yyyy'),
  shortMonth: createDateFormat('MMM'),
  time: formatClockTime,
  dateAndTime: (time, language) =>
    `${formatFullDate(toIndiaDateTime(time), language)}, ${formatClockTime(time)}`,
};

export function addFormats(i18n) {
  for (const [name, formatValue] of Object.entries(FORMATS)) {
    i18n.services.formatter.add(name, formatValue);
    for (const language of Object.keys(DATE_LOCALES)) {
      i18n.addResource(language, 'translation', `format.${name}`, `{{value, ${name}}}`);
    }
  }
}
