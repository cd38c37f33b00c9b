import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';

/** The `steps` that the action bar has no room for, and the ways to cancel: `onCancel(mode)`. */
export function InvoiceActionRows({ steps, canCancel, canAskToCancel, onCancel }) {
  const { t } = useTranslation();
  const isManager = canManage(useCurrentUser());

  return (
    <RowGroup>
      {steps.map(({ icon, label, onPress }) => (
        <ListRow key={label} icon={icon} title={label} onPress={onPress} />
      ))}
      {canCancel && (
        <ListRow
          icon="file-replace-outline"
          title={t('invoices.cancel.rebill')}
          subtitle={t('invoices.cancel.rebillHint')}
          onPress={() => onCancel('rebill')}
        />
      )}
      {canCancel && (
        <ListRow
          icon="cancel"
          iconTone="error"
          title={t('invoices.cancel.action')}
          titleTone="error"
          subtitle={t('invoices.cancel.hint')}
          onPress={() => onCancel('cancel')}
        />
      )}
      {canAskToCancel && (
        <ListRow
          icon="cancel"
          iconTone="error"
          title={t('invoices.cancel.request')}
          subtitle={
            isManager ? t('invoices.cancel.adminApproves') : t('invoices.cancel.managerApproves')
          }
          onPress={() => onCancel('request')}
        />
      )}
    </RowGroup>
  );
}
