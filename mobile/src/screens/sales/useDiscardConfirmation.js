import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext.js';

/** Returns `confirmDiscard()`, which resolves to whether the user agrees to discard a draft. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  return () =>
    askConfirmation({
      title: t('sales.draft.discardQuestion'),
      message: t('sales.draft.discardHint'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
}
