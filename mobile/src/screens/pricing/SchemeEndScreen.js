import { updateSchemeSchema } from '@pheri/domain/pricing/pricingSchemas.js';
import { getWithdrawalEndDate } from '@pheri/domain/pricing/schemeStatus.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BoundField } from '../../components/form/BoundField.js';
import { DateField } from '../../components/form/DateField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { describeScheme, describeSchemePeriod } from '../../locales/pricingTexts.js';

/** Changes when a scheme ends. Its offer is fixed, because saved sales are checked against it. */
export default function SchemeEndScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  const { store } = useClient();
  const today = useToday();
  const id = route.params.schemeId;
  const scheme = useRecord('scheme', id);
  const product = useRecord('product', scheme?.productId);
  const form = useSchemaForm(updateSchemeSchema, { id, endDate: scheme?.endDate });
  const endDate = useWatch({ control: form.control, name: 'endDate' });
  if (!scheme) return <MissingRecord title={t('pricing.schemes.scheme')} />;

  async function saveEndDate(payload) {
    await store.saveItem({ entity: 'scheme', op: 'update', payload });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  async function withdrawScheme() {
    const isConfirmed = await askConfirmation({
      title: t('pricing.schemes.withdrawTitle'),
      message: t('pricing.schemes.withdrawHint'),
      confirmLabel: t('pricing.schemes.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await saveEndDate({ id, endDate: getWithdrawalEndDate(scheme, today) });
  }

  return (
    <FormScreen
      title={t('pricing.schemes.scheme')}
      subtitle={product?.name}
      form={form}
      onSubmit={saveEndDate}
    >
      <FieldGroupCard
        icon="gift-outline"
        title={describeScheme(t, scheme)}
        description={describeSchemePeriod(t, scheme)}
      >
        <BoundField
          name="endDate"
          as={DateField}
          label={t('pricing.schemes.endDate')}
          hint={t('pricing.schemes.fixedOffer')}
          minimumDate={scheme.startDate > today ? scheme.startDate : today}
        />
      </FieldGroupCard>
      {endDate === scheme.endDate && (
        <AppButton
          tone="error"
          icon="stop-circle-outline"
          label={t('pricing.schemes.withdrawNow')}
          onPress={withdrawScheme}
        />
      )}
    </FormScreen>
  );
}
