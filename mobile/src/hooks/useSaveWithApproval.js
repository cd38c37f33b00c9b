import { canOverride } from '@pheri/domain/review/overrides.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost.js';
import { useClient } from '../context/ClientContext.js';
import { useDialogs } from '../context/DialogContext.js';
import { describeError } from '../locales/describeError.js';

/**
 * Returns `saveWithApproval(intents, { takesOverrideReason })`, which saves like `store.saveItems`
 * and handles a refusal that can be overridden. If the first intent takes an `overrideReason` and
 * the user may give one, it asks for it; otherwise it offers "Send for approval".
 *
 * Resolves to 'saved', 'sentForApproval' or 'declined', and throws any other refusal.
 */
export function useSaveWithApproval() {
  const { t } = useTranslation();
  const { store, getUser } = useClient();
  const { askConfirmation, askReason } = useDialogs();

  async function saveWithOverride([intent, ...otherIntents], error) {
    const overrideReason = await askReason({
      title: t('approval.overrideTitle'),
      message: describeError(t, error),
      confirmLabel: t('approval.override'),
    });
    if (overrideReason === null) return 'declined';
    return saveWithApproval([
      { ...intent, payload: { ...intent.payload, overrideReason } },
      ...otherIntents,
    ]);
  }

  async function sendForApproval(intents, error) {
    const isManager = canManage(getUser());
    const explanation = isManager ? t('approval.managerExplanation') : t('approval.explanation');
    const isConfirmed = await askConfirmation({
      title: isManager ? t('approval.needsReview') : t('approval.needsManager'),
      message: `${describeError(t, error)}\n\n${explanation}`,
      confirmLabel: t('approval.send'),
    });
    if (!isConfirmed) return 'declined';
    await store.saveItems(intents, { isForApproval: true });
    showToast(t('approval.sent'));
    return 'sentForApproval';
  }

  async function saveWithApproval(intents, { takesOverrideReason = false } = {}) {
    try {
      await store.saveItems(intents);
      return 'saved';
    } catch (error) {
      if (takesOverrideReason && canOverride(getUser().role, error.code)) {
        return saveWithOverride(intents, error);
      }
      if (canOverride('manager', error.code)) return sendForApproval(intents, error);
      throw error;
    }
  }

  return saveWithApproval;
}
