import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconCircle } from '../../components/IconCircle.js';
import { ListRow } from '../../components/ListRow.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeStop } from './stopTexts.js';

function StopMarker({ stop }) {
  if (!stop.visitedAt) return <IconCircle text={stop.position} />;
  const isNoOrder =
    stop.visits.length > 0 && stop.sales.length === 0 && stop.collections.length === 0;
  return isNoOrder ? (
    <IconCircle icon="store-off-outline" tone="muted" />
  ) : (
    <IconCircle icon="check" tone="success" />
  );
}

function StopBalance({ customer }) {
  const { t } = useTranslation();
  const { balancePaise } = customer;
  if (balancePaise === 0) {
    return (
      <AppText variant="caption" tone="muted">
        {t('customers.nothingDue')}
      </AppText>
    );
  }

  const isOverLimit = isOverCreditLimit(customer);
  return (
    <Column gap={2} align="flex-end">
      <AppText variant="strong" tone={isOverLimit ? 'error' : 'text'}>
        {formatShortMoney(Math.abs(balancePaise))}
      </AppText>
      {isOverLimit ? (
        <StatusBadge tone="error" label={t('customers.filters.overLimit')} />
      ) : (
        <AppText variant="caption" tone={balancePaise > 0 ? 'muted' : 'success'}>
          {balancePaise > 0 ? t('customers.due') : t('dayBooks.stop.advance')}
        </AppText>
      )}
    </Column>
  );
}

export function StopRow({ dayBook, stop, hasChevron, onPress }) {
  const { t } = useTranslation();
  const { customer } = stop;
  const customerSales = useRecordsBy('sale', 'customerId', customer.id);
  const route = useRecord('route', customer.routeId);

  return (
    <ListRow
      leading={<StopMarker stop={stop} />}
      title={customer.name}
      subtitle={joinDetails(
        customer.routeId !== dayBook.routeId && route?.name,
        describeStop(t, stop, { customerSales, date: dayBook.date }),
      )}
      trailing={
        <Row gap={0}>
          <StopBalance customer={customer} />
          {hasChevron && <AppIcon name="chevron-right" />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
