import { updateBusinessSchema } from '@pheri/domain/business/businessSchemas.js';
import { DEFAULT_TALLY_NAMES } from '@pheri/domain/business/tallyNames.js';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const listNameKeys = (suffix) =>
  Object.keys(DEFAULT_TALLY_NAMES).filter((key) => key.endsWith(suffix));

export default function TallyNamesScreen({ navigation }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const business = useBusiness();
  const form = useSchemaForm(updateBusinessSchema, {
    id: business.id,
    tallyNames: { ...DEFAULT_TALLY_NAMES, ...business.tallyNames },
  });

  async function saveNames(payload) {
    await store.saveItem({ entity: 'business', op: 'update', payload });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  const renderField = (key) => (
    <BoundField
      key={key}
      name={`tallyNames.${key}`}
      label={t(`transfer.tallyNames.${key}`)}
      autoCorrect={false}
    />
  );

  return (
    <FormScreen title={t('transfer.tally.names')} form={form} onSubmit={saveNames}>
      <FieldGroupCard
        icon="book-outline"
        title={t('transfer.tally.ledgers')}
        description={t('transfer.tally.namesHint')}
      >
        {listNameKeys('Ledger').map(renderField)}
      </FieldGroupCard>
      <FieldGroupCard icon="receipt-text-outline" title={t('transfer.tally.voucherTypes')}>
        {listNameKeys('VoucherType').map(renderField)}
      </FieldGroupCard>
    </FormScreen>
  );
}
