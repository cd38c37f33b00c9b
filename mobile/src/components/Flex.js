import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';

/** Lays its children out side by side. `fills` takes the free space of the parent. */
export function Row({
  gap = SPACING.gap,
  align = 'center',
  justify,
  wraps,
  fills,
  style,
  ...viewProps
}) {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wraps && styles.wrapping, fills && styles.filling, style]}
      {...viewProps}
    />
  );
}

export function Column({ gap = SPACING.gap, align, fills, style, ...viewProps }) {
  return (
    <View style={[{ gap, alignItems: align }, fills && styles.filling, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
});
