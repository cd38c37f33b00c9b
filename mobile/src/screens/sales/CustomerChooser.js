import { sortByName } from '@pheri/domain/common/lists.js';
import { sortRouteCustomers } from '@pheri/domain/routes/sortRouteCustomers.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerRow } from '../../components/CustomerRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { getCustomerSearchText } from '../../services/getCustomerSearchText.js';

/** Returns the customers on `route` in visit order, then the others by name. */
function sortRouteFirst(customers, route) {
  if (!route) return sortByName(customers);
  const routeCustomers = customers.filter((customer) => customer.routeId === route.id);
  const otherCustomers = customers.filter((customer) => customer.routeId !== route.id);
  return [...sortRouteCustomers(route, routeCustomers), ...sortByName(otherCustomers)];
}

export function CustomerChooser({ title, dayBook: { routeId }, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRecord('route', routeId);
  const customers = useRecordsBy('customer', 'active', true);
  const sortedCustomers = useMemo(() => sortRouteFirst(customers, route), [customers, route]);
  const [query, setQuery] = useState('');
  const matches = useSearch(sortedCustomers, getCustomerSearchText, query);
  const addCustomer = () => navigation.navigate('CustomerForm', { routeId });

  return (
    <StackScreen
      title={title}
      subtitle={t('sales.customer.choose')}
      actions={<IconAction icon="plus" label={t('customers.add')} onPress={addCustomer} />}
    >
      <RecordList
        records={matches}
        renderRow={(customer) => (
          <CustomerRow customer={customer} onPress={() => onSelect(customer.id)} />
        )}
        header={
          <SearchField placeholder={t('customers.search')} value={query} onChange={setQuery} />
        }
        empty={
          <EmptyState
            icon="storefront-outline"
            title={query ? t('common.noMatches') : t('sales.customer.none')}
            actionLabel={t('customers.add')}
            onAction={addCustomer}
          />
        }
      />
    </StackScreen>
  );
}
