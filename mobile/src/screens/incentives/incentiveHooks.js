import { sumBy } from '@pheri/domain/common/lists.js';
import {
  getIncentiveStage,
  getIncompleteCause,
  sumUndeliveredPaise,
} from '@pheri/domain/incentives/incentiveStages.js';
import { canApproveIncentive } from '@pheri/domain/incentives/updateIncentive.js';
import { getIncentiveStartMonth } from '@pheri/domain/sync/retention.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useCurrentUser, useRecordsBy, useStoreState, useTable } from '../../hooks/storeHooks.js';
import { useCompleteRecords } from '../../hooks/useCompleteRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** Returns `{ records, query }` for the visible incentives of `month`; see `useCompleteRecords`. */
export function useMonthIncentives(month) {
  const cachedRecords = useRecordsBy('incentive', 'month', month);
  const isCached = month >= getIncentiveStartMonth(useToday());
  return useCompleteRecords('incentive', { month }, { cachedRecords, isCached });
}

/** Returns whether the outbox holds a request to calculate `month`. */
export function useIsCalculationPending(month) {
  return useStoreState((state) =>
    state.outbox.some(({ item }) => item.entity === 'incentive' && item.payload.month === month),
  );
}

/**
 * Returns `getAction(incentive)` for the incentives of `month`: 'approve', 'pay' or null. An amount
 * that an unsent item may still change has no action.
 */
export function useIncentiveActionGetter(month) {
  const user = useCurrentUser();
  const outbox = useStoreState((state) => state.outbox);
  const isCalculationPending = useIsCalculationPending(month);
  const waitingIds = new Set(
    outbox.filter(({ status }) => status === 'waiting').map(({ item }) => item.payload.id),
  );

  return function getAction(incentive) {
    if (!canManage(user) || waitingIds.has(incentive.id)) return null;
    const stage = getIncentiveStage(incentive);
    if (stage === 'approved') return 'pay';
    const canApprove =
      stage === 'calculated' && !isCalculationPending && canApproveIncentive(user, incentive);
    return canApprove ? 'approve' : null;
  };
}

/** Returns `approveIncentives` and `payIncentives`. Each takes incentives of one month and confirms. */
export function useIncentiveActions() {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const userTable = useTable('user');
  const today = useToday();

  async function changeStatus(incentives, status, warnings = []) {
    const names = new Set(incentives.map(({ userId }) => userTable.getRecord(userId)?.name));
    const amountPaise = sumBy(incentives, (incentive) => incentive.amountPaise);
    const paragraphs = [
      joinDetails([...names].join(', '), t('format.month', { value: incentives[0].month })),
      ...warnings.filter(Boolean),
      t(`incentives.confirmations.${status}.message`),
    ];
    const isConfirmed = await askConfirmation({
      title: t(`incentives.confirmations.${status}.title`, { amountPaise }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(`incentives.actions.${status}`),
    });
    if (!isConfirmed) return;

    await store.saveItems(
      incentives.map(({ id, amountPaise }) => ({
        entity: 'incentive',
        op: 'update',
        payload: { id, status, expectedAmountPaise: amountPaise },
      })),
    );
    showToast(t('common.saved'));
  }

  function approveIncentives(incentives) {
    const incompleteCause = getIncompleteCause(incentives[0], today);
    const undeliveredPaise = sumUndeliveredPaise(incentives);
    return changeStatus(incentives, 'approved', [
      incompleteCause && t(`incentives.warnings.${incompleteCause}`),
      undeliveredPaise > 0 && t('incentives.warnings.undelivered', { undeliveredPaise }),
    ]);
  }

  function payIncentives(incentives) {
    const isMonthRunning = getIncompleteCause(incentives[0], today) === 'monthNotOver';
    return changeStatus(incentives, 'paid', [
      isMonthRunning && t('incentives.warnings.monthNotOver'),
    ]);
  }

  return { approveIncentives, payIncentives };
}
