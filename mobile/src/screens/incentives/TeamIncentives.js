import { sortBy, sortByName, sumBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { filterByStage } from '@pheri/domain/incentives/incentiveStages.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { RecordList } from '../../components/RecordList.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecords, useTable } from '../../hooks/storeHooks.js';
import { CalculationNotice } from './CalculationNotice.js';
import {
  useIncentiveActionGetter,
  useIncentiveActions,
  useIsCalculationPending,
  useMonthIncentives,
} from './incentiveHooks.js';
import { IncentiveRow } from './IncentiveRow.js';
import { MonthStepper } from './MonthStepper.js';
import { NoRules } from './NoRules.js';

const formatTotal = (incentives) =>
  formatShortMoney(sumBy(incentives, (incentive) => incentive.amountPaise));

/** Returns the incentives that have a basis, with the employee's `name`: earned ones first. */
function listRows(incentives, userTable) {
  const rows = sortBy(incentives, (incentive) => incentive.ruleId)
    .filter((incentive) => incentive.basisPaise !== 0)
    .map((incentive) => ({
      ...incentive,
      name: userTable.getRecord(incentive.userId)?.name ?? '',
    }));
  return sortBy(sortByName(rows), (row) => (row.amountPaise > 0 ? 0 : 1));
}

function NoIncentives({ incentives, query, hasRules }) {
  const { t } = useTranslation();
  if (!incentives) return <RemoteStatus query={query} />;
  if (!hasRules) return <NoRules />;
  if (incentives.length > 0) {
    return <EmptyState icon="trophy-outline" title={t('incentives.noBasis')} />;
  }
  return (
    <EmptyState
      icon="calculator-variant-outline"
      title={t('incentives.notCalculated')}
      message={t('incentives.notCalculatedHint')}
    />
  );
}

export function TeamIncentives({ month, onChangeMonth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const userTable = useTable('user');
  const hasRules = useRecords('incentiveRule').length > 0;
  const isPending = useIsCalculationPending(month);
  const { records: incentives, query } = useMonthIncentives(month);
  const { approveIncentives, payIncentives } = useIncentiveActions();
  const getAction = useIncentiveActionGetter(month);
  const rows = useMemo(() => listRows(incentives ?? [], userTable), [incentives, userTable]);

  const approvableRows = rows.filter((row) => getAction(row) === 'approve');
  const payableRows = rows.filter((row) => getAction(row) === 'pay');
  const latestIncentive = sortBy(incentives ?? [], (incentive) => incentive.calculatedAt).at(-1);

  const header = (
    <>
      <MonthStepper month={month} onChange={onChangeMonth} />
      <CalculationNotice
        month={month}
        incentive={rows.find((row) => row.status === 'calculated')}
      />
      {rows.length > 0 && (
        <MetricTiles>
          <MetricTile
            edge="warning"
            label={t('incentives.toApprove')}
            value={formatTotal(filterByStage(rows, 'calculated'))}
            caption={t('incentives.monthTotal', { amount: formatTotal(rows) })}
          />
          <MetricTile
            edge="info"
            label={t('incentives.toPay')}
            value={formatTotal(filterByStage(rows, 'approved'))}
            caption={t('incentives.paidTotal', {
              amount: formatTotal(filterByStage(rows, 'paid')),
            })}
          />
        </MetricTiles>
      )}
    </>
  );
  const actions = (
    <>
      <AppButton
        mode="text"
        label={t('incentives.rules.link')}
        onPress={() => navigation.navigate('IncentiveRules')}
      />
      <OverflowMenu
        actions={[
          approvableRows.length > 0 && {
            icon: 'check-all',
            label: t('incentives.approveAll'),
            onPress: () => approveIncentives(approvableRows),
          },
          payableRows.length > 0 && {
            icon: 'cash-check',
            label: t('incentives.payAll'),
            onPress: () => payIncentives(payableRows),
          },
        ]}
      />
    </>
  );

  return (
    <StackScreen title={t('incentives.title')} actions={actions}>
      <RecordList
        records={rows}
        renderRow={(row) => <IncentiveRow incentive={row} title={row.name} />}
        header={header}
        footer={
          latestIncentive && (
            <AppText variant="caption" tone="muted" align="center">
              {t('incentives.calculatedAt', { time: latestIncentive.calculatedAt })}
            </AppText>
          )
        }
        empty={
          isPending ? null : (
            <NoIncentives incentives={incentives} query={query} hasRules={hasRules} />
          )
        }
      />
      {(hasRules || rows.length > 0) && (
        <ActionBar>
          <AppButton
            fills
            mode={latestIncentive ? 'outlined' : 'filled'}
            icon="calculator-variant-outline"
            label={latestIncentive ? t('incentives.recalculate') : t('incentives.calculate')}
            disabled={isPending}
            onPress={() =>
              store.saveItem({ entity: 'incentive', op: 'create', payload: { month } })
            }
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
