import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Panel } from './Panel.js';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
// Clears a screen's bar, so that Back stays within reach.
const TOP_OFFSET = 68;

const toastStore = createStore(() => ({ errorMessage: null }));

function renderToast({ type, text1, hide }) {
  return (
    <Panel edge={type} onPress={hide} style={styles.toast}>
      <AppText variant="strong">{text1}</AppText>
    </Panel>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

function presentToast(type, message, visibilityTime) {
  const onHide = () => toastStore.setState({ errorMessage: null });
  Toast.show({ type, text1: message, visibilityTime, onHide });
  toastStore.setState({ errorMessage: type === 'error' ? message : null });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast('success', message, CONFIRMATION_DURATION_MS);
}

export function showErrorToast(message) {
  presentToast('error', message, ERROR_DURATION_MS);
}

/** Returns the message of the visible error toast, if it appeared after the caller mounted. */
export function useErrorToastMessage() {
  const [message, setMessage] = useState(null);
  useEffect(() => toastStore.subscribe(({ errorMessage }) => setMessage(errorMessage)), []);
  return message;
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACING.gutter },
});
