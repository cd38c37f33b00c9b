import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Returns the TextInput props of a number that is selected on focus, so that typing replaces it. */
export function useNumberInputProps() {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return {
    // Android selects again at a focused input's next layout, so a digit would erase earlier ones.
    selectTextOnFocus: !(Platform.OS === 'android' && isFocused),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
    // The number pads of iOS have no return key; these add a button above them.
    returnKeyType: 'done',
    inputAccessoryViewButtonLabel: t('common.done'),
  };
}
