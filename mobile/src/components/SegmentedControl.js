import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { AppText } from './AppText.js';

/** Chooses one of two or three `options`, each `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.inputFill, borderColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.brandFill }]}>
              <AppText variant="strong" tone={isSelected ? 'onBrand' : 'text'} align="center">
                {option.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.control },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.control - 2,
  },
});
