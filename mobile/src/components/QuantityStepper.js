import { MAX_QTY } from '@pheri/domain/common/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TEXT_VARIANTS, TOUCH_TARGET } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { useNumberInputProps } from './form/useNumberInputProps.js';
import { IconAction } from './IconAction.js';

const CHARACTER_WIDTH = 12;
const UNIT_HEIGHT = 16;

/** Minus, a whole number that can be typed, plus. `label` names what is counted, for screen readers. */
export function QuantityStepper({ label, unit, value, max = MAX_QTY, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const numberInputProps = useNumberInputProps();
  const text = value === 0 ? '' : String(value);
  const inputStyle = {
    color: colors.text,
    width: Math.max(TOUCH_TARGET, text.length * CHARACTER_WIDTH * fontScale),
    paddingBottom: unit ? UNIT_HEIGHT * fontScale : 0,
  };

  function handleChangeText(newText) {
    if (/^\d*$/.test(newText)) onChange(Math.min(Number(newText), max));
  }

  return (
    <View style={[styles.stepper, { borderColor: colors.outline }]}>
      <IconAction
        icon="minus"
        tone="brand"
        label={t('common.decrease', { label })}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <View>
        {Boolean(unit) && (
          <AppText
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          value={text}
          placeholder="0"
          placeholderTextColor={colors.muted}
          onChangeText={handleChangeText}
          keyboardType="number-pad"
          style={[styles.input, inputStyle]}
          {...numberInputProps}
          {...inputProps}
        />
      </View>
      <IconAction
        icon="plus"
        tone="brand"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    ...TEXT_VARIANTS.strong,
    fontWeight: '700',
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
  },
  unit: {
    position: 'absolute',
    alignSelf: 'center',
    width: 64,
    bottom: 4,
    fontSize: 12,
    pointerEvents: 'none',
  },
});
