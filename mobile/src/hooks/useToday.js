import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/RuntimeContext.js';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today's business date, and renders again when it changes. */
export function useToday() {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toIndiaDate(getNow()));
}
