import { canManage, isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useCurrentUser, useRecord, useRecords } from '../../hooks/storeHooks.js';

/** The menu of the Day book tab (`isOnTab`) and of one day book. `dayBook` is optional. */
export function DayBookMenu({ dayBook, isEmpty, isOnTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const user = useCurrentUser();
  const routeId = useRecord('route', dayBook?.routeId)?.id;
  const hasRoutes = useRecords('route').length > 0;
  const dayBookId = dayBook?.id;
  const isClosed = dayBook?.status === 'closed';
  const isUnclosed = dayBook && !isClosed;
  const isDeliveryRound = dayBook?.deliveryRouteIds.length > 0;

  async function reopenDayBook() {
    const isConfirmed = await askConfirmation({
      title: t('dayBooks.reopen.title'),
      message: t('dayBooks.reopen.message'),
      confirmLabel: t('dayBooks.menu.reopen'),
    });
    if (!isConfirmed) return;
    await store.saveItem({
      entity: 'dayBook',
      op: 'update',
      payload: { id: dayBookId, status: 'open' },
    });
    showToast(t('common.saved'));
  }

  async function deleteDayBook() {
    const isConfirmed = await askConfirmation({
      title: t('dayBooks.delete.title'),
      message: t('dayBooks.unsentWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.saveItem({ entity: 'dayBook', op: 'delete', payload: { id: dayBookId } });
    showToast(t('dayBooks.delete.done'));
    navigation.goBack();
  }

  const buildLink = (icon, label, screenName, params) => ({
    icon,
    label,
    onPress: () => navigation.navigate(screenName, params),
  });
  const actions = [
    buildLink('store-outline', t('customers.title'), 'Customers'),
    (hasRoutes || canManage(user)) &&
      buildLink('store-plus-outline', t('customers.add'), 'CustomerForm', { routeId }),
    buildLink('text-box-search-outline', t('dayBooks.menu.findInvoice'), 'Invoices'),
    buildLink('truck-delivery-outline', t('deliveries.title'), 'Deliveries', {
      routeId: isDeliveryRound ? undefined : routeId,
    }),
    isOnTab && !canManage(user) && buildLink('history', t('dayBooks.menu.earlier'), 'DayBooks'),
    isUnclosed &&
      canManage(user) &&
      buildLink('account-switch-outline', t('dayBooks.menu.reassign'), 'DayBookForm', {
        dayBookId,
      }),
    isUnclosed &&
      buildLink('lock-outline', t('dayBooks.close.title'), 'CloseDayBook', { dayBookId }),
    isUnclosed &&
      isEmpty &&
      canManage(user) && {
        icon: 'delete-outline',
        label: t('common.delete'),
        onPress: deleteDayBook,
      },
    isClosed &&
      isAdmin(user) && {
        icon: 'lock-open-outline',
        label: t('dayBooks.menu.reopen'),
        onPress: reopenDayBook,
      },
  ];
  return <OverflowMenu actions={actions} tone={isOnTab ? 'onBrand' : 'text'} />;
}
