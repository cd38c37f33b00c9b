import { canManage } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { IconAction } from '../../components/IconAction.js';
import { Notice } from '../../components/Notice.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';
import { useFilterNames } from '../../hooks/useFilterNames.js';

function FilterSheet({ filter, onChange, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const routes = useRecords('route');
  const users = useRecords('user');

  return (
    <BottomSheet title={t('reports.filters.title')} onClose={onClose}>
      <ScrollBody>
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

/** The header's button for the route and employee filters. Calls `onChange(changedFields)`. */
export function FilterAction(sheetProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="filter-variant"
        tone="onBrand"
        label={t('reports.filters.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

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
