import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getTint, RADIUS } from '../constants/theme.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';

/** A tinted circle that holds an `icon`, or a short `text` such as a position on the route. */
export function IconCircle({ icon, text, tone = 'brand', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: getTint(colors, tone) }]}
    >
      {icon ? (
        <AppIcon name={icon} tone={tone} size={size * 0.55} />
      ) : (
        <AppText variant="strong" tone={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
