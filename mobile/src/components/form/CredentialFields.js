import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../IconAction.js';
import { TextField } from './TextField.js';

export function EmailField(fieldProps) {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconAction
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      endAction={toggle}
      {...fieldProps}
    />
  );
}
