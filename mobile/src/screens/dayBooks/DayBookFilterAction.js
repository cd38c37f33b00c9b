import { useTranslation } from 'react-i18next';
import { FilterAction } from '../../components/FilterAction.js';
import { DateField } from '../../components/form/DateField.js';

/** The header button that edits `filters`, which come from `useDayBookFilters`. */
export function DayBookFilterAction({ filters, tone }) {
  const { t } = useTranslation();
  const { date, updateFilters } = filters;

  return (
    <FilterAction
      title={t('dayBooks.filter')}
      tone={tone}
      filter={filters}
      onChange={updateFilters}
    >
      <DateField
        isClearable
        label={t('dayBooks.form.date')}
        placeholder={t('dayBooks.presets.all')}
        value={date}
        onChange={(customDate) =>
          updateFilters({ customDate, preset: customDate ? 'custom' : 'all' })
        }
      />
    </FilterAction>
  );
}
