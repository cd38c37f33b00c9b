import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';
import { IconAction } from './IconAction.js';
import { Notice } from './Notice.js';
import { buildDiscardQuestion, QuestionDialog } from './QuestionDialog.js';
import { useErrorToastMessage } from './ToastHost.js';

const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 48;

/** iOS presents no share sheet or Modal while another fades out, so there this one only fades in. */
function SheetModal(modalProps) {
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'ios' && isShown ? 'none' : 'fade'}
      onShow={() => setIsShown(true)}
      {...modalProps}
    />
  );
}

/** Repeats an error toast, which the Modal covers. */
function ErrorToastNotice() {
  const message = useErrorToastMessage();
  if (!message) return null;
  return (
    <View style={styles.notice}>
      <Notice tone="error" message={message} />
    </View>
  );
}

/**
 * A sheet over the screen; render it only while it is open. It is as tall as its `children`, usually
 * a ScrollBody. A RecordList needs `isFullHeight`. With `hasUnsavedInput` it asks before closing.
 */
export function BottomSheet({ title, isFullHeight, hasUnsavedInput, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose() {
    if (!hasUnsavedInput) return onClose();
    Keyboard.dismiss();
    setIsConfirmingClose(true);
  }

  function handleDiscardAnswer(answer) {
    setIsConfirmingClose(false);
    if (answer !== null) onClose();
  }

  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) requestClose();
    });
  const sheetStyle = {
    backgroundColor: colors.page,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <SheetModal onRequestClose={isConfirmingClose ? () => handleDiscardAnswer(null) : requestClose}>
      <GestureHandlerRootView style={[styles.filling, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.filling}>
          <Pressable
            accessible={false}
            onPress={requestClose}
            style={[{ minHeight: insets.top + DISMISS_DISTANCE }, !isFullHeight && styles.filling]}
          />
          <View style={[styles.sheet, sheetStyle, isFullHeight && styles.filling]}>
            <GestureDetector gesture={dragDown}>
              <Row collapsable={false} style={styles.header}>
                <AppText variant="title" role="heading" numberOfLines={2} style={styles.filling}>
                  {title}
                </AppText>
                <IconAction icon="close" label={t('common.close')} onPress={requestClose} />
              </Row>
            </GestureDetector>
            <ErrorToastNotice />
            {children}
          </View>
        </KeyboardAvoidingView>
        {isConfirmingClose && (
          <QuestionDialog {...buildDiscardQuestion(t)} onAnswer={handleDiscardAnswer} />
        )}
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.tiny, paddingTop: SPACING.small },
  notice: { paddingHorizontal: SPACING.gutter },
});
