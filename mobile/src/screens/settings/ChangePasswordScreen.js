import { changePasswordSchema } from '@pheri/domain/users/userSchemas.js';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { PasswordField } from '../../components/form/CredentialFields.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useIsOnline, useSessionManager } from '../../context/RuntimeContext.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { changePassword } = useSessionManager();
  const { email } = useCurrentUser();
  const isOnline = useIsOnline();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', password: '' });

  async function savePassword(passwords) {
    try {
      await changePassword(passwords);
    } catch (error) {
      if (error.code !== 'INVALID_CREDENTIALS') throw error;
      form.setError('currentPassword', { message: t('settings.password.wrong') });
      return;
    }
    showToast(t('settings.password.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.password.title')} form={form} onSubmit={savePassword}>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.needsConnection')} />
      )}
      <FieldGroupCard icon="lock-outline" title={email} description={t('settings.password.hint')}>
        <BoundField
          name="currentPassword"
          as={PasswordField}
          label={t('settings.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <BoundField
          name="password"
          as={PasswordField}
          label={t('settings.password.new')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
        />
      </FieldGroupCard>
    </FormScreen>
  );
}
