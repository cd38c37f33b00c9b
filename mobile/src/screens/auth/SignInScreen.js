import { signInSchema } from '@pheri/domain/users/userSchemas.js';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { EmailField, PasswordField } from '../../components/form/CredentialFields.js';
import { Notice } from '../../components/Notice.js';
import { usePreferences, useSessionManager } from '../../context/RuntimeContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { describeError } from '../../locales/describeError.js';
import { AuthFrame } from './AuthFrame.js';

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const sessionManager = useSessionManager();
  const sessionError = useStore(sessionManager, (state) => state.error);
  const { savePreferences } = usePreferences();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const otherLanguage = i18n.language === 'hi' ? 'en' : 'hi';

  const footer = (
    <>
      <AppText variant="caption" tone="muted" align="center">
        {t('auth.forgotPassword')}
      </AppText>
      <Row wraps gap={0} justify="space-between">
        <AppButton
          mode="text"
          label={t('auth.startBusiness')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <AppButton
          mode="text"
          icon="translate"
          label={t(`common.languages.${otherLanguage}`)}
          onPress={() => savePreferences({ language: otherLanguage })}
        />
      </Row>
    </>
  );

  return (
    <AuthFrame
      title={t('auth.welcome')}
      form={form}
      submitLabel={t('auth.signIn')}
      onSubmit={sessionManager.signIn}
      footer={footer}
    >
      {sessionError && <Notice tone="warning" message={describeError(t, sessionError)} />}
      <BoundField
        name="email"
        as={EmailField}
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <BoundField
        name="password"
        as={PasswordField}
        label={t('auth.password')}
        autoComplete="current-password"
      />
    </AuthFrame>
  );
}
