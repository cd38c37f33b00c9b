import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { AmountField, PercentField } from '../../components/form/NumberFields.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { useBusinessForm } from './useBusinessForm.js';

const FIELD_NAMES = ['staffCanEditPrices', 'maxStaffDiscountBp', 'maxStaffAdjustmentPaise'];

export function StaffLimitsForm() {
  const { t } = useTranslation();
  const { form, saveBusiness } = useBusinessForm(FIELD_NAMES);

  return (
    <FormScreen title={t('settings.limits.title')} form={form} onSubmit={saveBusiness}>
      <FieldGroupCard
        icon="account-lock-outline"
        title={t('settings.limits.withoutApproval')}
        description={t('settings.limits.hint')}
      >
        <BoundField
          name="staffCanEditPrices"
          as={SwitchField}
          label={t('settings.limits.prices')}
          hint={t('settings.limits.pricesHint')}
        />
        <BoundField
          name="maxStaffDiscountBp"
          as={PercentField}
          label={t('settings.limits.discount')}
          hint={t('settings.limits.discountHint')}
        />
        <BoundField
          name="maxStaffAdjustmentPaise"
          as={AmountField}
          label={t('settings.limits.writeOff')}
          hint={t('settings.limits.writeOffHint')}
        />
      </FieldGroupCard>
    </FormScreen>
  );
}
