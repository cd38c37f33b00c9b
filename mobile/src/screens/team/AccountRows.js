import { sortByName } from '@pheri/domain/common/lists.js';
import { canManageRole } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useCurrentUser, useRecordsBy } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describePhoneSync } from './describePhoneSync.js';
import { ResetPasswordSheet } from './ResetPasswordSheet.js';

function ActivationRow({ employee: { id, name, active }, overview }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const routes = useRecordsBy('route', 'defaultEmployeeId', id);

  function confirmDeactivation() {
    const routeNames = sortByName(routes)
      .map((route) => route.name)
      .join(', ');
    const paragraphs = [
      describePhoneSync(t, overview, id),
      t('team.deactivation.message'),
      routeNames && t('team.deactivation.routes', { routeNames }),
    ];
    return askConfirmation({
      title: t('team.deactivation.title', { name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('team.deactivation.action'),
      isDestructive: true,
    });
  }

  const { runAction: toggleActive } = useAsyncAction(async () => {
    if (active && !(await confirmDeactivation())) return;
    await store.saveItem({ entity: 'user', op: 'update', payload: { id, active: !active } });
    showToast(active ? t('team.deactivation.done', { name }) : t('team.reactivated', { name }));
  });

  const rowProps = active
    ? {
        icon: 'account-off-outline',
        iconTone: 'error',
        titleTone: 'error',
        title: t('team.deactivation.action'),
      }
    : { icon: 'account-check-outline', iconTone: 'success', title: t('team.reactivate') };

  return (
    <ListRow
      {...rowProps}
      onPress={() => {
        toggleActive();
      }}
    />
  );
}

/** What the signed-in user may do to the account of `employee`. */
export function AccountRows({ employee, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [isResetting, setIsResetting] = useState(false);

  if (employee.id === user.id) {
    return (
      <RowGroup>
        <ListRow
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    );
  }
  if (!canManageRole(user, employee.role)) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="lock-reset"
          title={t('team.password.reset')}
          onPress={() => setIsResetting(true)}
        />
        <ActivationRow employee={employee} overview={overview} />
      </RowGroup>
      {isResetting && (
        <ResetPasswordSheet employee={employee} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
}
