import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING, TEXT_VARIANTS, TOUCH_TARGET } from '../../constants/theme.js';
import { BottomSheet } from '../BottomSheet.js';
import { FieldFrame } from './FieldFrame.js';
import { InputBox } from './InputBox.js';
import { PressableField } from './PressableField.js';

// The picker's values are indexes, since it turns other values, such as null, into strings.
function OptionPicker({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={options.findIndex((option) => option.value === value)}
      onValueChange={(index) => onChange(options[index].value)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {options.map((option, index) => (
        <Picker.Item key={String(option.value)} label={option.label} value={index} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel, so it opens in a sheet. */
function WheelPickerField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <>
      <PressableField
        {...fieldProps}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <OptionPicker label={label} options={options} value={value} onChange={onChange} />
        </BottomSheet>
      )}
    </>
  );
}

/** Chooses from a short fixed list of `options`, each `{ value, label }`. One must equal `value`. */
export function PickerField(props) {
  const { colors } = useTheme();
  if (Platform.OS === 'ios') return <WheelPickerField {...props} />;

  const { label, hint, errorMessage, fills } = props;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} fills={fills}>
      <InputBox hasError={Boolean(errorMessage)} style={styles.box}>
        <OptionPicker
          {...props}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.inputFill }]}
        />
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.small, paddingRight: SPACING.small },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
