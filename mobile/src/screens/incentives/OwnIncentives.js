import { sortBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { calculateIncentivePaise } from '@pheri/domain/incentives/incentiveAmounts.js';
import { listIncentiveProgress } from '@pheri/domain/incentives/listIncentiveProgress.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SPACING } from '../../constants/theme.js';
import { useCurrentUser, useRecords, useStoreState } from '../../hooks/storeHooks.js';
import { useMonthIncentives } from './incentiveHooks.js';
import { IncentiveRow } from './IncentiveRow.js';
import { describeRate, describeTarget } from './incentiveTexts.js';
import { MonthStepper } from './MonthStepper.js';
import { NoRules } from './NoRules.js';

function ProgressCard({ progress: { rule, basisPaise, remainingPaise, amountPaise } }) {
  const { t } = useTranslation();
  const isReached = remainingPaise === 0;
  return (
    <Panel edge={isReached ? 'success' : 'brand'} gap={SPACING.small}>
      <AppText variant="label" tone="muted">
        {describeRate(t, rule)}
      </AppText>
      <Row wraps gap={SPACING.small} align="baseline" justify="space-between">
        <AppText variant="figure">{formatShortMoney(basisPaise)}</AppText>
        <AppText tone="muted">{describeTarget(t, rule)}</AppText>
      </Row>
      {rule.minTargetPaise > 0 && (
        <ProgressTrack
          value={basisPaise}
          total={rule.minTargetPaise}
          label={describeTarget(t, rule)}
          edge={isReached ? 'success' : undefined}
        />
      )}
      <AppText variant="strong" tone={isReached ? 'success' : 'text'}>
        {isReached
          ? t('incentives.own.earned', { amountPaise })
          : t('incentives.own.remaining', {
              remainingPaise,
              amountPaise: calculateIncentivePaise(rule, rule.minTargetPaise),
            })}
      </AppText>
    </Panel>
  );
}

function MonthDetails({ month, incentives }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const historyStartDate = useStoreState((state) => state.historyStartDate);
  const rules = useRecords('incentiveRule');
  const sales = useRecords('sale');
  const collections = useRecords('collection');
  const creditNotes = useRecords('creditNote');
  const progressItems = useMemo(() => {
    const entries = { sales, collections, creditNotes };
    return listIncentiveProgress({ rules, incentives, entries, historyStartDate }, userId, month);
  }, [rules, incentives, sales, collections, creditNotes, historyStartDate, userId, month]);

  if (progressItems.length === 0 && incentives.length === 0) {
    if (rules.length === 0) return <NoRules />;
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('incentives.notCalculated')}
        message={t('incentives.own.notCalculatedHint')}
      />
    );
  }

  return (
    <>
      {progressItems.map((progress) => (
        <ProgressCard key={progress.rule.id} progress={progress} />
      ))}
      {progressItems.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('incentives.own.estimate')}
        </AppText>
      )}
      {incentives.length > 0 && (
        <AppText variant="strong" role="heading">
          {t('incentives.own.calculated')}
        </AppText>
      )}
      <RowGroup>
        {sortBy(incentives, (incentive) => incentive.minTargetPaise).map((incentive) => (
          <IncentiveRow
            key={incentive.id}
            incentive={incentive}
            title={describeRate(t, incentive)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function OwnIncentives({ month, onChangeMonth }) {
  const { t } = useTranslation();
  const { records: incentives, query } = useMonthIncentives(month);
  return (
    <StackScreen title={t('incentives.title')}>
      <SyncingScrollBody>
        <MonthStepper month={month} onChange={onChangeMonth} />
        {incentives ? (
          <MonthDetails month={month} incentives={incentives} />
        ) : (
          <RemoteStatus query={query} />
        )}
      </SyncingScrollBody>
    </StackScreen>
  );
}
