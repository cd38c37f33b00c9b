import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { AppText } from '../AppText.js';
import { Column } from '../Flex.js';

/** A switch whose whole row is the touch target. */
export function SwitchField({ label, hint, value, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fills gap={2}>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: TOUCH_TARGET },
  indicator: { pointerEvents: 'none' },
});
