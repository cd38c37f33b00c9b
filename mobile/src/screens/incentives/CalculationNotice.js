import { getIncompleteCause } from '@pheri/domain/incentives/incentiveStages.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useSyncStatus } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { useIsCalculationPending } from './incentiveHooks.js';

/** Says that `month` is being calculated, or that `incentive`, if any, may lack part of the month. */
export function CalculationNotice({ month, incentive }) {
  const { t } = useTranslation();
  const today = useToday();
  const isPending = useIsCalculationPending(month);
  const isOnline = useIsOnline();
  const hasSyncFailed = useSyncStatus((status) => Boolean(status.lastError));

  if (isPending) {
    const isSending = isOnline && !hasSyncFailed;
    return (
      <Notice
        icon="cloud-upload-outline"
        message={isSending ? t('incentives.calculating') : t('incentives.waiting')}
      />
    );
  }
  const cause = incentive?.status === 'calculated' && getIncompleteCause(incentive, today);
  return cause ? <Notice tone="warning" message={t(`incentives.warnings.${cause}`)} /> : null;
}
