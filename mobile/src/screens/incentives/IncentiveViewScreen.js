import { formatMoney } from '@pheri/domain/common/money.js';
import { getIncentiveStage } from '@pheri/domain/incentives/incentiveStages.js';
import { canApproveIncentive } from '@pheri/domain/incentives/updateIncentive.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { CalculationNotice } from './CalculationNotice.js';
import { useIncentiveActionGetter, useIncentiveActions } from './incentiveHooks.js';
import { IncentiveBadge } from './IncentiveRow.js';
import { describeRate } from './incentiveTexts.js';

function CalculationPanel({ incentive }) {
  const { t } = useTranslation();
  const { basis, basisPaise, creditNotePaise, undeliveredPaise, minTargetPaise } = incentive;
  const shortfallPaise = minTargetPaise - basisPaise;

  return (
    <Panel>
      <SummaryLine
        label={t(`incentives.bases.${basis}`)}
        value={formatMoney(basisPaise + creditNotePaise)}
      />
      {basis === 'sales' && (
        <>
          <SummaryLine label={t('incentives.creditNotes')} value={formatMoney(-creditNotePaise)} />
          <SummaryLine label={t('incentives.netSales')} value={formatMoney(basisPaise)} />
          <SummaryLine
            label={t('incentives.undelivered')}
            value={formatMoney(undeliveredPaise)}
            valueTone={undeliveredPaise > 0 ? 'warning' : 'text'}
          />
        </>
      )}
      <Divider />
      {minTargetPaise > 0 && (
        <SummaryLine label={t('incentives.target')} value={formatMoney(minTargetPaise)} />
      )}
      {shortfallPaise > 0 && (
        <SummaryLine
          label={t('incentives.shortfall')}
          value={formatMoney(shortfallPaise)}
          valueTone="error"
        />
      )}
      <SummaryLine
        label={t('incentives.percentage')}
        value={t('format.percent', { value: incentive.percentBp })}
      />
      <Divider />
      <SummaryLine
        isTotal
        label={t('incentives.incentive')}
        value={formatMoney(incentive.amountPaise)}
      />
    </Panel>
  );
}

function HistoryPanel({ incentive: { calculatedAt, approvedBy, paidAt } }) {
  const { t } = useTranslation();
  const approver = useRecord('user', approvedBy);
  return (
    <Panel isTinted>
      <SummaryLine
        label={t('incentives.calculatedOn')}
        value={t('format.dateAndTime', { value: calculatedAt })}
      />
      {approver && <SummaryLine label={t('incentives.approvedBy')} value={approver.name} />}
      {Boolean(paidAt) && (
        <SummaryLine
          label={t('incentives.paidOn')}
          value={t('format.dateAndTime', { value: paidAt })}
        />
      )}
    </Panel>
  );
}

function IncentiveDetails({ incentive }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { approveIncentives, payIncentives } = useIncentiveActions();
  const getAction = useIncentiveActionGetter(incentive.month);
  const action = getAction(incentive);
  const needsOtherApprover =
    canManage(user) &&
    getIncentiveStage(incentive) === 'calculated' &&
    !canApproveIncentive(user, incentive);

  return (
    <>
      <SyncingScrollBody>
        <Row wraps justify="space-between">
          <AppText variant="title">{describeRate(t, incentive)}</AppText>
          <IncentiveBadge incentive={incentive} />
        </Row>
        <AppText variant="caption" tone="muted">
          {t(`incentives.basisHints.${incentive.basis}`)}
        </AppText>
        <CalculationPanel incentive={incentive} />
        {canManage(user) && <CalculationNotice month={incentive.month} incentive={incentive} />}
        {needsOtherApprover && <Notice message={t('errors.FORBIDDEN.ownIncentive')} />}
        <HistoryPanel incentive={incentive} />
      </SyncingScrollBody>
      {action === 'approve' && (
        <ActionBar>
          <AppButton
            fills
            mode="filled"
            icon="check"
            label={t('incentives.actions.approved')}
            onPress={() => approveIncentives([incentive])}
          />
        </ActionBar>
      )}
      {action === 'pay' && (
        <ActionBar>
          <AppButton
            fills
            mode="filled"
            icon="cash-check"
            label={t('incentives.actions.paid')}
            onPress={() => payIncentives([incentive])}
          />
        </ActionBar>
      )}
    </>
  );
}

export default function IncentiveViewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { record: incentive, query } = useRecordOrFetch('incentive', params.incentiveId);
  const employee = useRecord('user', incentive?.userId);

  return (
    <StackScreen
      title={employee?.name ?? t('incentives.incentive')}
      subtitle={incentive && t('format.month', { value: incentive.month })}
    >
      {incentive ? <IncentiveDetails incentive={incentive} /> : <RemoteStatus query={query} />}
    </StackScreen>
  );
}
