import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { GstFields } from '../../components/form/GstFields.js';
import { useBusinessForm } from './useBusinessForm.js';

const FIELD_NAMES = ['name', 'address', 'phone', 'gstin', 'stateCode', 'fssaiNo', 'upiId'];

export function BusinessProfileForm() {
  const { t } = useTranslation();
  const { form, saveBusiness } = useBusinessForm(FIELD_NAMES);
  const getOptionalLabel = (name) => t('common.optional', { label: t(`settings.profile.${name}`) });

  return (
    <FormScreen title={t('settings.profile.title')} form={form} onSubmit={saveBusiness}>
      <FieldGroupCard
        icon="domain"
        title={t('settings.profile.contact')}
        description={t('settings.profile.hint')}
      >
        <BoundField name="name" label={t('auth.businessName')} autoCapitalize="words" />
        <BoundField name="address" label={getOptionalLabel('address')} multiline />
        <BoundField name="phone" label={getOptionalLabel('phone')} keyboardType="phone-pad" />
      </FieldGroupCard>
      <FieldGroupCard icon="file-certificate-outline" title={t('settings.profile.registration')}>
        <GstFields />
        <BoundField name="fssaiNo" label={getOptionalLabel('fssaiNo')} keyboardType="number-pad" />
      </FieldGroupCard>
      <FieldGroupCard icon="qrcode" title={t('settings.profile.payments')}>
        <BoundField
          name="upiId"
          label={getOptionalLabel('upiId')}
          hint={t('settings.profile.upiHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldGroupCard>
    </FormScreen>
  );
}
