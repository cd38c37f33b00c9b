import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDiscardQuestion } from '../components/QuestionDialog.js';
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
      const isConfirmed = await askConfirmation(buildDiscardQuestion(t));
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
