import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext.js';

/**
 * Asks before the screen closes while `hasUnsavedInput`, whichever way the user leaves. Returns
 * `runUnguarded(task)`, for the task that saves and then leaves.
 */
export function useDiscardGuard(hasUnsavedInput, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isSavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isSavingRef.current) {
      const isConfirmed = await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return async function runUnguarded(task) {
    isSavingRef.current = true;
    try {
      return await task();
    } finally {
      isSavingRef.current = false;
    }
  };
}
