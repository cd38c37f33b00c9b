import { canManage } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { DateField } from '../../components/form/DateField.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { IconAction } from '../../components/IconAction.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';

function FilterSheet({ filters: { date, routeId, employeeId, updateFilters }, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const routes = useRecords('route');
  const employees = useRecords('user');

  return (
    <BottomSheet title={t('dayBooks.filter')} onClose={onClose}>
      <ScrollBody>
        <DateField
          isClearable
          label={t('dayBooks.form.date')}
          placeholder={t('dayBooks.presets.all')}
          value={date}
          onChange={(customDate) =>
            updateFilters({ customDate, preset: customDate ? 'custom' : 'all' })
          }
        />
        <RecordSelectField
          isClearable
          label={t('dayBooks.form.route')}
          placeholder={t('common.all')}
          records={routes}
          value={routeId}
          onChange={(id) => updateFilters({ routeId: id })}
        />
        {canManage(user) && (
          <RecordSelectField
            isClearable
            label={t('dayBooks.form.employee')}
            placeholder={t('common.all')}
            records={employees}
            value={employeeId}
            onChange={(id) => updateFilters({ employeeId: id })}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <AppButton fills mode="filled" label={t('common.done')} onPress={onClose} />
      </ActionBar>
    </BottomSheet>
  );
}

/** The header button that edits `filters`, which come from `useDayBookFilters`. */
export function DayBookFilterAction({ filters, tone }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const icon = filters.routeId || filters.employeeId ? 'filter-check' : 'filter-variant';
  return (
    <>
      <IconAction
        icon={icon}
        tone={tone}
        label={t('dayBooks.filter')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet filters={filters} onClose={() => setIsOpen(false)} />}
    </>
  );
}
