import { isOverCreditLimit } from '@pheri/domain/balances/creditLimit.js';
import { getEarlierDuePaise } from '@pheri/domain/balances/previewAllocations.js';
import { addDays, countDaysBetween } from '@pheri/domain/common/indiaDate.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { DateRangeSheet } from '../../components/DateRangeSheet.js';
import { Column, Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToday } from '../../hooks/useToday.js';
import { buildReminderText } from '../../services/documents/buildReminderText.js';
import { buildStatementDocument } from '../../services/documents/buildStatementDocument.js';
import { shareDocument } from '../../services/documents/shareDocument.js';
import { loadStatement } from '../../services/ledgerPages.js';

const STATEMENT_DAY_COUNT = 30;

function BalanceFigure({ customer, openSales, isComplete }) {
  const { t } = useTranslation();
  const today = useToday();
  const { balancePaise, creditLimitPaise } = customer;
  const oldestDate =
    getEarlierDuePaise(customer, openSales) > 0 ? customer.openingBalanceDate : openSales[0]?.date;
  const isOverLimit = isOverCreditLimit(customer);
  const limitText = t(isOverLimit ? 'customers.overLimitOf' : 'customers.limit', {
    creditLimitPaise,
  });

  return (
    <>
      <Row wraps justify="space-between">
        <Column accessible gap={0}>
          <AppText variant="label" tone="muted">
            {balancePaise < 0 ? t('customers.advance') : t('customers.balanceDue')}
          </AppText>
          <AppText variant="display">{formatShortMoney(Math.abs(balancePaise))}</AppText>
        </Column>
        <Column gap={2} align="flex-end">
          {creditLimitPaise > 0 && (
            <AppText variant="caption" tone={isOverLimit ? 'error' : 'muted'}>
              {limitText}
            </AppText>
          )}
          {isComplete && oldestDate < today && (
            <AppText variant="caption" tone="muted">
              {t('customers.oldestBill', { count: countDaysBetween(oldestDate, today) })}
            </AppText>
          )}
        </Column>
      </Row>
      {creditLimitPaise > 0 && (
        <ProgressTrack
          label={limitText}
          value={balancePaise}
          total={creditLimitPaise}
          edge={isOverLimit ? 'error' : 'warning'}
        />
      )}
    </>
  );
}

/** A customer's balance, with the statement and the payment reminder. */
export function BalanceCard({ customer, openSales, isComplete }) {
  const { t } = useTranslation();
  const client = useClient();
  const { share } = useServices();
  const business = useBusiness();
  const today = useToday();
  const [isChoosingRange, setIsChoosingRange] = useState(false);

  const { runAction: shareStatement, isRunning } = useAsyncAction(async (range) => {
    setIsChoosingRange(false);
    const ledger = await loadStatement(client, customer.id, range);
    await shareDocument(share, buildStatementDocument(t, { business, customer, ledger, range }));
  });
  const shareReminder = () =>
    share.shareText(buildReminderText(t, { business, customer, openSales }));

  return (
    <Panel>
      <BalanceFigure customer={customer} openSales={openSales} isComplete={isComplete} />
      <Row align="stretch">
        <AppButton
          fills
          icon="file-document-outline"
          label={t('customers.statement.button')}
          disabled={isRunning}
          onPress={() => setIsChoosingRange(true)}
        />
        {customer.balancePaise > 0 && (
          <AppButton
            fills
            icon="message-text-outline"
            label={t('customers.reminder.button')}
            onPress={shareReminder}
          />
        )}
      </Row>
      {isChoosingRange && (
        <DateRangeSheet
          range={{ from: addDays(today, 1 - STATEMENT_DAY_COUNT), to: today }}
          confirmLabel={t('documents.sharePdf')}
          onConfirm={shareStatement}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Panel>
  );
}
