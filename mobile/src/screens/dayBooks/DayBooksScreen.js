import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen.js';
import { DayBookFilterAction } from './DayBookFilterAction.js';
import { DayBookList } from './DayBookList.js';
import { useDayBookFilters } from './useDayBookFilters.js';

/** `params` may hold the initial `preset`, `routeId` and `employeeId`. */
export default function DayBooksScreen({ route: { params } }) {
  const { t } = useTranslation();
  const filters = useDayBookFilters({ preset: 'all', ...params });
  return (
    <StackScreen
      title={t('dayBooks.title')}
      subtitle={filters.description}
      actions={<DayBookFilterAction filters={filters} />}
    >
      <DayBookList filters={filters} />
    </StackScreen>
  );
}
