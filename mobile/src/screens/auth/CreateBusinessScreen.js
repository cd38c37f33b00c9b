import { createBusinessSchema } from '@pheri/domain/business/businessSchemas.js';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BoundField } from '../../components/form/BoundField.js';
import { useSessionManager } from '../../context/RuntimeContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AuthFrame } from './AuthFrame.js';

export default function CreateBusinessScreen() {
  const { t } = useTranslation();
  const { createBusiness, signOut } = useSessionManager();
  const form = useSchemaForm(createBusinessSchema, { name: '', gstin: '' });

  return (
    <AuthFrame
      title={t('auth.yourBusiness')}
      description={t('auth.yourBusinessHint')}
      form={form}
      submitLabel={t('auth.createBusiness')}
      onSubmit={createBusiness}
      footer={<AppButton mode="text" label={t('auth.signOut')} onPress={signOut} />}
    >
      <BoundField name="name" label={t('auth.businessName')} autoCapitalize="words" />
      <BoundField
        name="gstin"
        label={t('auth.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </AuthFrame>
  );
}
