import { calculateIncentivePaise } from '@pheri/domain/incentives/incentiveAmounts.js';
import {
  createIncentiveRuleSchema,
  INCENTIVE_BASES,
} from '@pheri/domain/incentives/incentiveSchemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { AmountField, PercentField } from '../../components/form/NumberFields.js';
import { IconAction } from '../../components/IconAction.js';
import { Notice } from '../../components/Notice.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';

const NEW_RULE = { basis: 'sales', percentBp: null, minTargetPaise: 0 };

function BasisField({ value, onChange }) {
  const { t } = useTranslation();
  const options = INCENTIVE_BASES.map((basis) => ({
    value: basis,
    label: t(`incentives.bases.${basis}`),
  }));
  return (
    <FieldFrame label={t('incentives.rules.basis')} hint={t(`incentives.basisHints.${value}`)}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

function RuleExample() {
  const { t } = useTranslation();
  const { data: rule } = createIncentiveRuleSchema.safeParse(useWatch());
  if (!rule?.minTargetPaise) return null;
  const { minTargetPaise } = rule;
  const amountPaise = calculateIncentivePaise(rule, minTargetPaise);
  return <Notice message={t('incentives.rules.example', { minTargetPaise, amountPaise })} />;
}

export default function IncentiveRuleFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const rule = useRecord('incentiveRule', params?.ruleId);
  const { form, buildIntent } = useRecordForm(
    'incentiveRule',
    createIncentiveRuleSchema,
    rule,
    NEW_RULE,
  );

  async function saveIntent(intent, message) {
    await store.saveItem(intent);
    showToast(message);
    navigation.goBack();
  }

  async function deleteRule() {
    const isConfirmed = await askConfirmation({
      title: t('incentives.rules.deleteTitle'),
      message: t('incentives.rules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Without this, leaving would ask whether to discard the edits of a deleted rule.
    form.reset();
    await saveIntent(
      { entity: 'incentiveRule', op: 'delete', payload: { id: rule.id } },
      t('incentives.rules.deleted'),
    );
  }

  return (
    <FormScreen
      title={params?.ruleId ? t('incentives.rules.edit') : t('incentives.rules.new')}
      actions={
        rule && (
          <IconAction
            icon="delete-outline"
            label={t('incentives.rules.delete')}
            onPress={deleteRule}
          />
        )
      }
      form={form}
      onSubmit={(values) => saveIntent(buildIntent(values), t('common.saved'))}
    >
      <FieldGroupCard
        icon="trophy-outline"
        title={t('incentives.rules.details')}
        description={t('incentives.rules.detailsHint')}
      >
        <BoundField name="basis" as={BasisField} />
        <BoundField name="percentBp" as={PercentField} label={t('incentives.percentage')} />
        <BoundField
          name="minTargetPaise"
          as={AmountField}
          emptyValue={0}
          label={t('incentives.target')}
          hint={t('incentives.rules.targetHint')}
        />
      </FieldGroupCard>
      <RuleExample />
    </FormScreen>
  );
}
