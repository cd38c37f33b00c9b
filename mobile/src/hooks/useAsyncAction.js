import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../components/ToastHost.js';
import { describeError } from '../locales/describeError.js';

/**
 * Wraps `action` so that a call is ignored while the previous one is running, and a failure shows as
 * a toast. Returns `{ runAction, isRunning }`.
 */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // A double tap arrives before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (typeof result?.then !== 'function') return;

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      showErrorToast(describeError(t, error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
