import { isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { showErrorToast, showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';

export function ProductMenu({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, store, syncEngine } = useClient();
  const { askConfirmation } = useDialogs();
  const user = useCurrentUser();
  const { id, name } = product;

  async function setActive(active) {
    await store.saveItem({ entity: 'product', op: 'update', payload: { id, active } });
    showToast(t('common.saved'));
  }

  async function offerDeactivation(title, message) {
    if (await askConfirmation({ title, message, confirmLabel: t('products.deactivate') }))
      await setActive(false);
  }

  function refuseDeletion(reason) {
    if (!product.active) return showErrorToast(reason);
    const message = `${reason} ${t('products.deletion.alternative')}`;
    return offerDeactivation(t('products.deletion.refused'), message);
  }

  // Only the server knows every transaction. Asking it first keeps a refusal out of Needs review.
  async function deleteProduct() {
    if (!(await syncEngine.runSync())) return refuseDeletion(t('products.deletion.offline'));
    const { hasTransactions } = await api.getJson(`/records/product/${id}/transactions`);
    if (hasTransactions) return refuseDeletion(t('products.deletion.hasTransactions', { name }));

    const isConfirmed = await askConfirmation({
      title: t('products.deletion.title', { name }),
      message: t('products.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.saveItem({ entity: 'product', op: 'delete', payload: { id } });
    showToast(t('products.deletion.done', { name }));
    navigation.goBack();
  }

  const actions = [
    product.active && {
      icon: 'gift-outline',
      label: t('pricing.schemes.new'),
      onPress: () => navigation.navigate('SchemeForm', { productId: id }),
    },
    product.active && {
      icon: 'eye-off-outline',
      label: t('products.deactivate'),
      onPress: () =>
        offerDeactivation(t('products.deactivateTitle', { name }), t('products.deactivateHint')),
    },
    !product.active && {
      icon: 'eye-outline',
      label: t('products.activate'),
      onPress: () => setActive(true),
    },
    isAdmin(user) && { icon: 'delete-outline', label: t('common.delete'), onPress: deleteProduct },
  ];
  return <OverflowMenu actions={actions} />;
}
