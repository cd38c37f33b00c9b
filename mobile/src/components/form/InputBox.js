import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET } from '../../constants/theme.js';

/** The outlined box of an input. `hasEndAction` leaves its right edge to an IconAction. */
export function InputBox({ hasError, hasEndAction, style, children }) {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.inputFill,
    borderColor: hasError ? colors.error : colors.outline,
  };
  return (
    <View style={[styles.box, colorStyle, !hasEndAction && styles.padded, style]}>{children}</View>
  );
}

export function InputText({ style, ...inputProps }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.text, { color: colors.text }, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: TOUCH_TARGET + 2,
    paddingLeft: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  padded: { paddingRight: SPACING.gap },
  text: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, paddingVertical: SPACING.gap, textAlignVertical: 'top' },
});
