import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { CustomerRow } from '../../components/CustomerRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { IconCircle } from '../../components/IconCircle.js';
import { ListRow } from '../../components/ListRow.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { RecordList } from '../../components/RecordList.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeVisitDays } from '../../locales/weekdays.js';
import { useRouteCustomers } from './useRouteCustomers.js';

function RouteActions({ route: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const customers = useRecordsBy('customer', 'routeId', id);
  const dayBooks = useRecordsBy('dayBook', 'routeId', id);
  const isUnused = customers.length === 0 && dayBooks.length === 0;

  async function deleteRoute() {
    const question = {
      title: t('common.lifecycle.deleteTitle', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await askConfirmation(question))) return;
    await store.saveItem({ entity: 'route', op: 'delete', payload: { id } });
    navigation.goBack();
  }

  return (
    <>
      {isUnused && (
        <IconAction icon="delete-outline" label={t('routes.delete')} onPress={deleteRoute} />
      )}
      <IconAction
        icon="pencil-outline"
        label={t('routes.edit')}
        onPress={() => navigation.navigate('RouteForm', { routeId: id })}
      />
    </>
  );
}

function renderStop(customer, index) {
  return (
    <CustomerRow
      customer={customer}
      leading={<IconCircle text={index + 1} />}
      subtitle={customer.phone}
    />
  );
}

export default function RouteDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const route = useRecord('route', params.routeId);
  const employee = useRecord('user', route?.defaultEmployeeId);
  const customers = useRouteCustomers(route);
  const openScreen = (name) => navigation.navigate(name, { routeId: params.routeId });
  if (!route) {
    return (
      <MissingRecord
        title={t('routes.details')}
        icon="map-marker-path"
        reason={t('errors.NOT_FOUND.route')}
      />
    );
  }

  return (
    <StackScreen
      title={route.name}
      subtitle={joinDetails(route.area, employee?.name, describeVisitDays(t, route))}
      actions={<RouteActions route={route} />}
    >
      <RecordList
        records={customers}
        renderRow={renderStop}
        header={
          <RowGroup>
            <ListRow
              icon="chart-line"
              title={t('routes.performance')}
              subtitle={t('routes.performanceHint')}
              onPress={() => openScreen('RoutePerformance')}
            />
            <ListRow
              icon="truck-outline"
              title={t('invoices.loadSheet.title')}
              subtitle={t('routes.loadSheetHint')}
              onPress={() => openScreen('LoadSheet')}
            />
          </RowGroup>
        }
        empty={<EmptyState icon="store-outline" title={t('routes.noCustomers')} />}
      />
      <ActionBar>
        {customers.length > 1 && (
          <AppButton
            fills
            icon="swap-vertical"
            label={t('routes.visitOrder')}
            onPress={() => openScreen('RouteOrder')}
          />
        )}
        <AppButton
          fills
          mode="filled"
          icon="plus"
          label={t('customers.add')}
          onPress={() => openScreen('CustomerForm')}
        />
      </ActionBar>
    </StackScreen>
  );
}
