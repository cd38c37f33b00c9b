import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';

const ICON_SIZE = 18;

/**
 * A button whose `mode` is 'filled', 'outlined' or 'text'. While an async `onPress` runs, it shows
 * progress and ignores presses. Unlike Paper's Button, its label wraps at large font scales.
 */
export function AppButton({
  label,
  icon,
  mode = 'outlined',
  tone = 'brand',
  fills,
  disabled,
  onPress,
  accessibilityLabel,
}) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const contentTone = mode === 'filled' ? 'onBrand' : tone;
  const modeStyles = {
    filled: { backgroundColor: colors.brandFill },
    outlined: { borderWidth: 1, borderColor: colors.outline },
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => {
        runAction();
      }}
      style={[
        styles.button,
        modeStyles[mode],
        fills && styles.filling,
        disabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        {isRunning && <ActivityIndicator size={ICON_SIZE} color={colors[contentTone]} />}
        {!isRunning && icon && <AppIcon name={icon} tone={contentTone} size={ICON_SIZE} />}
        <AppText variant="strong" tone={contentTone} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
  },
  label: { flexShrink: 1 },
  filling: { flex: 1 },
  disabled: { opacity: 0.45 },
});
