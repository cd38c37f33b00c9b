import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/MissingRecord.js';
import { NameSheet } from '../../components/NameSheet.js';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { PriceListCustomers } from './PriceListCustomers.js';
import { PriceListProducts } from './PriceListProducts.js';

export default function PriceListViewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const { priceListId } = route.params;
  const priceList = useRecord('priceList', priceListId);
  const customers = useRecordsBy('customer', 'priceListId', priceListId);
  const [section, setSection] = useState('prices');
  const [isRenaming, setIsRenaming] = useState(false);
  if (!priceList) return <MissingRecord title={t('pricing.lists.priceList')} />;

  async function refuseDeletion() {
    const showsCustomers = await askConfirmation({
      title: t('common.lifecycle.refused'),
      message: t('pricing.lists.inUse', { count: customers.length }),
      confirmLabel: t('pricing.lists.showShops'),
    });
    if (showsCustomers) setSection('customers');
  }

  async function deletePriceList() {
    const isConfirmed = await askConfirmation({
      title: t('common.lifecycle.deleteTitle', { name: priceList.name }),
      message: t('pricing.lists.deleteHint'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.saveItem({ entity: 'priceList', op: 'delete', payload: { id: priceListId } });
    navigation.goBack();
  }

  const actions = [
    {
      icon: 'percent-outline',
      label: t('pricing.change.title'),
      onPress: () => navigation.navigate('PriceChange', { priceListId }),
    },
    { icon: 'pencil-outline', label: t('products.rename'), onPress: () => setIsRenaming(true) },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      onPress: customers.length > 0 ? refuseDeletion : deletePriceList,
    },
  ];
  const sections = [
    { value: 'prices', label: t('pricing.lists.prices') },
    { value: 'customers', label: t('pricing.lists.shops', { count: customers.length }) },
  ];
  const header = <SegmentedControl options={sections} value={section} onChange={setSection} />;

  return (
    <StackScreen
      title={priceList.name}
      subtitle={t('pricing.lists.priceList')}
      actions={<OverflowMenu actions={actions} />}
    >
      {section === 'prices' ? (
        <PriceListProducts priceListId={priceListId} header={header} />
      ) : (
        <PriceListCustomers priceListId={priceListId} customers={customers} header={header} />
      )}
      {isRenaming && (
        <NameSheet
          entity="priceList"
          record={priceList}
          title={t('products.rename')}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </StackScreen>
  );
}
