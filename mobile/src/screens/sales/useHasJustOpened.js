import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns `hasJustOpened()`: whether a tap now may be the second of a double tap that opened the screen. */
export function useHasJustOpened() {
  const navigation = useNavigation();
  const transitionStartMsRef = useRef(-Infinity);

  useEffect(
    () =>
      navigation.addListener('transitionStart', () => {
        transitionStartMsRef.current = performance.now();
      }),
    [navigation],
  );

  return () => performance.now() - transitionStartMsRef.current < DOUBLE_TAP_INTERVAL_MS;
}
