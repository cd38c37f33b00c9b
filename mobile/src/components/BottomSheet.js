import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';
import { IconAction } from './IconAction.js';

const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 48;

/**
 * A sheet over the screen; render it only while it is open. It is as tall as its `children`, usually
 * a ScrollBody. A RecordList needs `isFullHeight`.
 */
export function BottomSheet({ title, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  const sheetStyle = {
    backgroundColor: colors.page,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.filling, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.filling}>
          <Pressable
            accessible={false}
            onPress={onClose}
            style={[{ minHeight: insets.top + DISMISS_DISTANCE }, !isFullHeight && styles.filling]}
          />
          <View style={[styles.sheet, sheetStyle, isFullHeight && styles.filling]}>
            <GestureDetector gesture={dragDown}>
              <Row collapsable={false} style={styles.header}>
                <AppText variant="title" role="heading" numberOfLines={2} style={styles.filling}>
                  {title}
                </AppText>
                <IconAction icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
            </GestureDetector>
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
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
});
