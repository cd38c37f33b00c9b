import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';

const EDGE_WIDTH = 4;

/**
 * The flat bordered card. `edge` ('brand', 'success', 'warning', 'error' or 'info') colours its left
 * edge, `isTinted` fills it as for totals, and `isFlush` removes the padding, as for ListRows.
 */
export function Panel({
  edge,
  isTinted,
  isFlush,
  gap = SPACING.gap,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const panelStyle = [
    styles.panel,
    { backgroundColor: isTinted ? colors.inputFill : colors.card, borderColor: colors.divider },
    edge && { borderLeftWidth: EDGE_WIDTH, borderLeftColor: colors[`${edge}Edge`] },
    style,
  ];
  const content = <View style={!isFlush && [styles.padded, { gap }]}>{children}</View>;

  if (!onPress) {
    return (
      <View style={panelStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={panelStyle}
      {...viewProps}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { paddingHorizontal: 14, paddingVertical: SPACING.gap },
});
