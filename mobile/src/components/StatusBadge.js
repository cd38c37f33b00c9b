import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getTint, RADIUS, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';

export function StatusBadge({ label, tone = 'muted' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors, tone) }]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.small, paddingVertical: 2 },
});
