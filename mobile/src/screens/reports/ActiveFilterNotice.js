import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { useFilterNames } from '../../hooks/useFilterNames.js';

/** Names the filters in force, so that nobody takes a filtered total for the whole. */
export function ActiveFilterNotice({ filter, onChange }) {
  const { t } = useTranslation();
  const names = useFilterNames(filter);
  if (!filter.routeId && !filter.employeeId) return null;

  return (
    <Notice icon="filter-variant" message={t('reports.filters.active', { names })}>
      <AppButton
        mode="text"
        label={t('reports.filters.clear')}
        onPress={() => onChange({ routeId: undefined, employeeId: undefined })}
      />
    </Notice>
  );
}
