import { registerSchema } from '@pheri/domain/users/userSchemas.js';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BoundField } from '../../components/form/BoundField.js';
import { EmailField, PasswordField } from '../../components/form/CredentialFields.js';
import { useSessionManager } from '../../context/RuntimeContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AuthFrame } from './AuthFrame.js';

export default function CreateAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { registerAccount } = useSessionManager();
  const form = useSchemaForm(registerSchema, { name: '', email: '', password: '' });

  return (
    <AuthFrame
      title={t('auth.ownerAccount')}
      description={t('auth.ownerAccountHint')}
      form={form}
      submitLabel={t('auth.createAccount')}
      onSubmit={registerAccount}
      footer={
        <AppButton mode="text" label={t('auth.haveAccount')} onPress={() => navigation.goBack()} />
      }
    >
      <BoundField
        name="name"
        label={t('auth.yourName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <BoundField name="email" as={EmailField} label={t('auth.email')} />
      <BoundField
        name="password"
        as={PasswordField}
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </AuthFrame>
  );
}
