import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeLedgerEvent } from '../../locales/describeLedgerEvent.js';

function describeRunningBalance(t, balancePaise) {
  const amountPaise = Math.abs(balancePaise);
  return balancePaise < 0
    ? t('customers.ledger.advanceAfter', { amountPaise })
    : t('customers.ledger.balanceAfter', { amountPaise });
}

/** One event of a ledger, with the balance after it. */
export function LedgerEventRow({ event }) {
  const { t } = useTranslation();
  const { kind, entity, record, debitPaise, creditPaise } = event;
  const subtitle = joinDetails(
    t('format.shortDate', { value: event.date }),
    kind === 'sale' && creditPaise > 0 && t('customers.ledger.paid', { amountPaise: creditPaise }),
    describeRunningBalance(t, event.balancePaise),
  );
  const rowProps = { entity, record, subtitle };
  const change = formatShortMoney(debitPaise - creditPaise);

  if (kind === 'sale') return <EntryRow {...rowProps} />;
  if (kind === entity) return <EntryRow {...rowProps} value={change} />;
  return (
    <EntryRow
      {...rowProps}
      icon="undo"
      title={describeLedgerEvent(t, event)}
      value={change}
      valueTone="text"
      isStruckOut={false}
      trailing={null}
    />
  );
}
