import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getTint, RADIUS, SPACING } from '../constants/theme.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';

const DEFAULT_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted sentence about the state of the screen. `children` may hold one button. */
export function Notice({ message, tone = 'info', icon = DEFAULT_ICONS[tone], children }) {
  const { colors } = useTheme();
  return (
    <Row
      gap={10}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(colors, tone) }]}
    >
      <AppIcon name={icon} tone={tone} size={20} />
      <AppText tone={tone} style={styles.message}>
        {message}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.gap },
  message: { flex: 1, paddingVertical: 10, fontSize: 14 },
});
