import { canManage, isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/ToastHost.js';
import { useClient } from '../context/ClientContext.js';
import { useDialogs } from '../context/DialogContext.js';
import { useCurrentUser } from './storeHooks.js';

/** Returns the OverflowMenu actions that deactivate, activate and delete a product or customer. */
export function useLifecycleActions(entity, { id, name, active }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, store, syncEngine } = useClient();
  const { askConfirmation } = useDialogs();
  const user = useCurrentUser();
  const deactivationHint = t(`common.lifecycle.deactivateHint.${entity}`);

  async function setActive(isActive) {
    await store.saveItem({ entity, op: 'update', payload: { id, active: isActive } });
    showToast(t('common.saved'));
  }

  async function offerDeactivation(title, message) {
    const isConfirmed = await askConfirmation({
      title,
      message,
      confirmLabel: t('common.lifecycle.deactivate'),
    });
    if (isConfirmed) await setActive(false);
  }

  function refuseDeletion(reason) {
    if (!active) return showErrorToast(reason);
    return offerDeactivation(
      t('common.lifecycle.refused'),
      `${reason} ${t('common.lifecycle.alternative')}`,
    );
  }

  // Only the server knows every transaction. Asking it first keeps a refusal out of Needs review.
  async function deleteRecord() {
    if (!(await syncEngine.runSync())) return refuseDeletion(t('common.lifecycle.offline'));
    const { hasTransactions } = await api.getJson(`/records/${entity}/${id}/transactions`);
    if (hasTransactions) {
      return refuseDeletion(t(`common.lifecycle.hasTransactions.${entity}`, { name }));
    }

    const isConfirmed = await askConfirmation({
      title: t('common.lifecycle.deleteTitle', { name }),
      message: t(`common.lifecycle.deleteMessage.${entity}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.saveItem({ entity, op: 'delete', payload: { id } });
    showToast(t('common.lifecycle.deleted', { name }));
    navigation.goBack();
  }

  if (!canManage(user)) return [];
  const deactivateAction = {
    icon: 'eye-off-outline',
    label: t('common.lifecycle.deactivate'),
    onPress: () =>
      offerDeactivation(t('common.lifecycle.deactivateTitle', { name }), deactivationHint),
  };
  const activateAction = {
    icon: 'eye-outline',
    label: t('common.lifecycle.activate'),
    onPress: () => setActive(true),
  };
  return [
    active ? deactivateAction : activateAction,
    isAdmin(user) && { icon: 'delete-outline', label: t('common.delete'), onPress: deleteRecord },
  ];
}
