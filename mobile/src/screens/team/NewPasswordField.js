import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { PasswordField } from '../../components/form/CredentialFields.js';

/** Edits `password` in the enclosing form. It is someone else's, so this phone must not store it. */
export function NewPasswordField({ label }) {
  const { t } = useTranslation();
  return (
    <BoundField
      name="password"
      as={PasswordField}
      label={label}
      hint={t('auth.passwordHint')}
      autoComplete="off"
    />
  );
}
