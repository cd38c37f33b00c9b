import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../hooks/storeHooks.js';
import { joinDetails } from '../locales/joinDetails.js';
import { AppText } from './AppText.js';
import { ListRow } from './ListRow.js';
import { PendingBadge } from './PendingBadge.js';
import { StatusBadge } from './StatusBadge.js';

function BalanceStatus({ customer }) {
  const { t } = useTranslation();
  if (!customer.active) return <StatusBadge label={t('common.inactive')} />;
  if (isOverCreditLimit(customer)) {
    return <StatusBadge label={t('customers.filters.overLimit')} tone="error" />;
  }
  if (customer.balancePaise < 0) {
    return <StatusBadge label={t('customers.advance')} tone="success" />;
  }
  return (
    <AppText variant="caption" tone="muted">
      {customer.balancePaise > 0 ? t('customers.due') : t('customers.nothingDue')}
    </AppText>
  );
}

/** A customer with their balance, which opens their ledger. Other props go to ListRow. */
export function CustomerRow({ customer, ...rowProps }) {
  const navigation = useNavigation();
  const route = useRecord('route', customer.routeId);
  const { id, name, phone, balancePaise } = customer;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(route?.name, phone)}
      value={balancePaise !== 0 && formatShortMoney(Math.abs(balancePaise))}
      valueTone={isOverCreditLimit(customer) ? 'error' : 'text'}
      trailing={
        <PendingBadge recordId={id}>
          <BalanceStatus customer={customer} />
        </PendingBadge>
      }
      onPress={() => navigation.navigate('CustomerLedger', { customerId: id })}
      {...rowProps}
    />
  );
}
