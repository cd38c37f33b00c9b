import { useTranslation } from 'react-i18next';
import { AppIcon } from './AppIcon.js';
import { InputBox, InputText } from './form/InputBox.js';
import { IconAction } from './IconAction.js';

/** A search box. `trailing` is an IconAction shown while it is empty, such as the barcode scanner. */
export function SearchField({ placeholder, value, onChange, trailing }) {
  const { t } = useTranslation();
  return (
    <InputBox hasEndAction>
      <AppIcon name="magnify" />
      <InputText
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value ? (
        <IconAction
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      ) : (
        trailing
      )}
    </InputBox>
  );
}
