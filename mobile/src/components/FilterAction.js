import { canManage } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useRecords } from '../hooks/storeHooks.js';
import { ActionBar } from './ActionBar.js';
import { AppButton } from './AppButton.js';
import { BottomSheet } from './BottomSheet.js';
import { RecordSelectField } from './form/RecordSelectField.js';
import { IconAction } from './IconAction.js';
import { ScrollBody } from './ScrollBody.js';

function FilterSheet({ title, filter, onChange, onClose, children }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const routes = useRecords('route');
  const users = useRecords('user');

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollBody>
        {children}
        <RecordSelectField
          isClearable
          label={t('reports.fields.route')}
          placeholder={t('reports.filters.allRoutes')}
          records={routes}
          value={filter.routeId}
          onChange={(id) => onChange({ routeId: id ?? undefined })}
        />
        {canManage(user) && (
          <RecordSelectField
            isClearable
            label={t('reports.fields.employee')}
            placeholder={t('reports.filters.allEmployees')}
            records={users}
            value={filter.employeeId}
            onChange={(id) => onChange({ employeeId: id ?? undefined })}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <AppButton fills mode="filled" label={t('common.done')} onPress={onClose} />
      </ActionBar>
    </BottomSheet>
  );
}

/**
 * The header button that edits the `routeId` and `employeeId` of `filter` in a sheet, below the
 * fields in `children`. Calls `onChange(changedFields)`.
 */
export function FilterAction({ tone, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, filter } = sheetProps;
  const icon = filter.routeId || filter.employeeId ? 'filter-check' : 'filter-variant';

  return (
    <>
      <IconAction icon={icon} tone={tone} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <FilterSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
