import { canAddCollection, canAddEntries } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useLifecycleActions } from '../../hooks/useLifecycleActions.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { LedgerList } from './LedgerList.js';

function HeaderActions({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const lifecycleActions = useLifecycleActions('customer', customer);
  const params = { customerId: customer.id };
  const returnAction = {
    icon: 'keyboard-return',
    label: t('returns.title'),
    onPress: () => navigation.navigate('NewReturn', params),
  };

  return (
    <Row gap={0}>
      {customer.phone && (
        <IconAction
          icon="phone-outline"
          label={t('customers.call')}
          onPress={() => links.callPhone(customer.phone)}
        />
      )}
      <IconAction
        icon="pencil-outline"
        label={t('customers.edit')}
        onPress={() => navigation.navigate('CustomerForm', params)}
      />
      <OverflowMenu actions={[returnAction, ...lifecycleActions]} />
    </Row>
  );
}

function EntryActions({ customer, dayBookId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const dayBook = useEntryDayBook(dayBookId);
  const canSell = canAddEntries(user, dayBook) && customer.active;
  const canCollect = canAddCollection(user, dayBook) && customer.balancePaise > 0;
  const params = { customerId: customer.id, dayBookId };
  if (!canSell && !canCollect) return null;

  return (
    <ActionBar>
      {canCollect && (
        <AppButton
          fills
          mode={canSell ? 'outlined' : 'filled'}
          icon="cash"
          label={t('customers.collect')}
          onPress={() => navigation.navigate('NewCollection', params)}
        />
      )}
      {canSell && (
        <AppButton
          fills
          mode="filled"
          icon="plus"
          label={t('sales.new')}
          onPress={() => navigation.navigate('NewSale', params)}
        />
      )}
    </ActionBar>
  );
}

export default function CustomerLedgerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const customer = useRecord('customer', params.customerId);
  const route = useRecord('route', customer?.routeId);
  if (!customer) {
    return (
      <MissingRecord
        title={t('customers.shop')}
        icon="store-off-outline"
        reason={t('customers.missing')}
        message={t('customers.missingHint')}
      />
    );
  }

  return (
    <StackScreen
      title={customer.name}
      subtitle={joinDetails(route?.name, !customer.active && t('common.inactive'))}
      actions={<HeaderActions customer={customer} />}
    >
      <LedgerList customer={customer} />
      <EntryActions customer={customer} dayBookId={params.dayBookId} />
    </StackScreen>
  );
}
