import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';

/** An icon-only button. `label` is what a screen reader says. */
export function IconAction({ icon, label, tone = 'text', disabled, onPress }) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress);

  return (
    <IconButton
      icon={icon}
      iconColor={colors[tone]}
      accessibilityLabel={label}
      loading={isRunning}
      disabled={disabled}
      onPress={() => {
        runAction();
      }}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
