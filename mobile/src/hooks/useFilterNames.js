import { useTranslation } from 'react-i18next';
import { joinDetails } from '../locales/joinDetails.js';
import { useRecord } from './storeHooks.js';

/** Returns the names of a filter's route and employee as one text, which is empty without either. */
export function useFilterNames({ routeId, employeeId }) {
  const { t } = useTranslation();
  const route = useRecord('route', routeId);
  const employee = useRecord('user', employeeId);
  return joinDetails(routeId && (route?.name ?? t('reports.formerRoute')), employee?.name);
}
