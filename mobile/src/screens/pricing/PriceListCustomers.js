import { sortByName } from '@pheri/domain/common/lists.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { RecordList } from '../../components/RecordList.js';
import { RecordSelectSheet } from '../../components/RecordSelectSheet.js';
import { SearchField } from '../../components/SearchField.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useRecords, useTable } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';

const getSearchText = (customer) => customer.name;

function OtherCustomersSheet({ priceListId, ...sheetProps }) {
  const customers = useRecords('customer');
  const routeTable = useTable('route');
  const priceListTable = useTable('priceList');
  const otherCustomers = useMemo(
    () => customers.filter((customer) => customer.active && customer.priceListId !== priceListId),
    [customers, priceListId],
  );
  const getSubtitle = (customer) =>
    joinDetails(
      routeTable.getRecord(customer.routeId)?.name,
      priceListTable.getRecord(customer.priceListId)?.name,
    );

  return <RecordSelectSheet records={otherCustomers} getSubtitle={getSubtitle} {...sheetProps} />;
}

export function PriceListCustomers({ priceListId, customers, header }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const routeTable = useTable('route');
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const sortedCustomers = useMemo(() => sortByName(customers), [customers]);
  const matches = useSearch(sortedCustomers, getSearchText, query);

  const { runAction: addCustomer } = useAsyncAction(async ({ id, name }) => {
    setIsAdding(false);
    await store.saveItem({ entity: 'customer', op: 'update', payload: { id, priceListId } });
    showToast(t('pricing.lists.shopAdded', { name }));
  });

  async function removeCustomer({ id, name }) {
    const isConfirmed = await askConfirmation({
      title: t('pricing.lists.removeTitle', { name }),
      message: t('pricing.lists.removeHint'),
      confirmLabel: t('common.remove'),
    });
    if (!isConfirmed) return;
    await store.saveItem({ entity: 'customer', op: 'update', payload: { id, priceListId: null } });
  }

  const renderRow = (customer) => (
    <ListRow
      title={customer.name}
      subtitle={routeTable.getRecord(customer.routeId)?.name}
      trailing={
        <IconAction
          icon="close"
          tone="muted"
          label={t('pricing.lists.removeShop', { name: customer.name })}
          onPress={() => removeCustomer(customer)}
        />
      }
    />
  );

  return (
    <>
      <RecordList
        records={matches}
        renderRow={renderRow}
        header={
          <>
            {header}
            <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
          </>
        }
        empty={
          <EmptyState
            icon="store-outline"
            title={query ? t('common.noMatches') : t('pricing.lists.noShops')}
          />
        }
      />
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          icon="plus"
          label={t('pricing.lists.addShop')}
          onPress={() => setIsAdding(true)}
        />
      </ActionBar>
      {isAdding && (
        <OtherCustomersSheet
          title={t('pricing.lists.addShop')}
          priceListId={priceListId}
          onSelect={addCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
