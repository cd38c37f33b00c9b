import {
  getLockDate,
  getUnlockDate,
  isMonthFinished,
  isMonthLocked,
} from '@pheri/domain/business/monthLock.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useBusiness, useCurrentUser } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';

/** Says whether `month` is locked, and lets an admin lock a finished month or unlock it. */
export function MonthLockCard({ month }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const business = useBusiness();
  const canChangeLock = isAdmin(useCurrentUser());
  const isFinished = isMonthFinished(month, useToday());
  const isLocked = isMonthLocked(business, month);
  const action = isLocked ? 'unlock' : 'lock';

  async function toggleLock() {
    const isConfirmed = await askConfirmation({
      title: t(`transfer.lock.${action}Title`, { month }),
      message: t(`transfer.lock.${action}Message`),
      confirmLabel: t(`transfer.lock.${action}`),
    });
    if (!isConfirmed) return;
    const lockedThroughDate = isLocked ? getUnlockDate(month) : getLockDate(month);
    const payload = { id: business.id, lockedThroughDate };
    await store.saveItem({ entity: 'business', op: 'update', payload });
  }

  function renderAction() {
    if (!canChangeLock) return <AppText tone="muted">{t('transfer.lock.adminOnly')}</AppText>;
    if (!isFinished && !isLocked) {
      return <AppText tone="muted">{t('transfer.lock.notFinished')}</AppText>;
    }
    return <AppButton label={t(`transfer.lock.${action}`)} onPress={toggleLock} />;
  }

  return (
    <FieldGroupCard
      icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'}
      title={
        isLocked ? t('transfer.lock.locked', { month }) : t('transfer.lock.unlocked', { month })
      }
      description={t('transfer.lock.hint')}
    >
      {renderAction()}
      <PendingBadge recordId={business.id} />
    </FieldGroupCard>
  );
}
