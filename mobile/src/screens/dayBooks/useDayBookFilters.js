import { addDays } from '@pheri/domain/common/indiaDate.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';

/**
 * Holds the filters of a list of day books. `preset` is 'today', 'tomorrow', 'all', 'cashDue',
 * 'leftOpen' or 'custom', which shows `customDate`. `date` is the one day shown, if any.
 */
export function useDayBookFilters(initialValues) {
  const { t } = useTranslation();
  const today = useToday();
  const [values, setValues] = useState(initialValues);
  const route = useRecord('route', values.routeId);
  const employee = useRecord('user', values.employeeId);
  const { preset, customDate } = values;
  const date = { today, tomorrow: addDays(today, 1), custom: customDate }[preset];

  return {
    today,
    preset,
    date,
    routeId: route?.id,
    employeeId: employee?.id,
    description: joinDetails(
      date ? t('format.dayDate', { value: date }) : t(`dayBooks.presets.${preset}`),
      route?.name,
      employee?.name,
    ),
    updateFilters: (changes) => setValues({ ...values, ...changes }),
  };
}
