import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { sortBy, sortByName } from '@pheri/domain/common/lists.js';
import { summarizeDues } from '@pheri/domain/overview/overviewFigures.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { CustomerRow } from '../../components/CustomerRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCurrentUser, useRecordOptions, useRecords } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { getCustomerSearchText } from '../../services/getCustomerSearchText.js';

const FILTERS = {
  all: (customer) => customer.active || customer.balancePaise !== 0,
  due: (customer) => customer.balancePaise > 0,
  overLimit: (customer) => isOverCreditLimit(customer),
  inactive: (customer) => !customer.active,
};

function selectCustomers(customers, filter, routeId) {
  const selected = customers.filter(
    (customer) => FILTERS[filter](customer) && (!routeId || customer.routeId === routeId),
  );
  const isByBalance = filter === 'due' || filter === 'overLimit';
  return isByBalance
    ? sortBy(selected, (customer) => -customer.balancePaise)
    : sortByName(selected);
}

function NoCustomers({ canAdd, onAdd, onImport }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!canAdd) {
    return (
      <EmptyState
        icon="store-outline"
        title={t('customers.noRoute')}
        message={t('customers.noRouteHint')}
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="store-outline"
        title={t('customers.empty')}
        actionLabel={t('customers.add')}
        onAction={onAdd}
      />
      {canManage(user) && (
        <AppButton
          mode="text"
          icon="file-import-outline"
          label={t('products.import')}
          onPress={onImport}
        />
      )}
    </>
  );
}

export default function CustomersScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const customers = useRecords('customer');
  const routes = useRecords('route');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(params?.filter ?? 'all');
  const [routeId, setRouteId] = useState(params?.routeId ?? null);

  const selected = useMemo(
    () => selectCustomers(customers, filter, routeId),
    [customers, filter, routeId],
  );
  const { duePaise } = useMemo(() => summarizeDues(selected), [selected]);
  const matches = useSearch(selected, getCustomerSearchText, query);
  const canAdd = canManage(user) || routes.length > 0;
  const openForm = () => navigation.navigate('CustomerForm', { routeId });

  const routeOptions = useRecordOptions('route');
  const header = (
    <>
      <SearchField placeholder={t('customers.search')} value={query} onChange={setQuery} />
      <ChoiceChips
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`customers.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {routes.length > 1 && (
        <ChoiceChips
          options={[{ value: null, label: t('reports.filters.allRoutes') }, ...routeOptions]}
          value={routeId}
          onChange={setRouteId}
        />
      )}
    </>
  );
  const emptyState =
    customers.length > 0 ? (
      <EmptyState icon="magnify" title={t('common.noMatches')} />
    ) : (
      <NoCustomers
        canAdd={canAdd}
        onAdd={openForm}
        onImport={() => navigation.navigate('Import', { kind: 'customers' })}
      />
    );

  return (
    <StackScreen
      title={t('customers.title')}
      subtitle={joinDetails(
        routes.find(({ id }) => id === routeId)?.name,
        t('common.shops', { count: selected.length }),
        duePaise > 0 && t('entries.due', { amountPaise: duePaise }),
      )}
      actions={canAdd && <IconAction icon="plus" label={t('customers.new')} onPress={openForm} />}
    >
      <RecordList
        records={matches}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        header={customers.length > 0 && header}
        empty={emptyState}
      />
    </StackScreen>
  );
}
