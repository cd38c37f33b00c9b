import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';

/** A bar filled to `value / total`. `edge` colours it as it does a Panel. */
export function ProgressTrack({ value, total, label, edge }) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.round(Math.min(1, Math.max(0, value / total)) * 100) : 0;
  const fillColor = edge ? colors[`${edge}Edge`] : colors.chartFill;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
});
