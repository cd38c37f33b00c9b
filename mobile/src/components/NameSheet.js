import { categorySchema } from '@pheri/domain/categories/categorySchemas.js';
import { priceListSchema } from '@pheri/domain/pricing/pricingSchemas.js';
import { useTranslation } from 'react-i18next';
import { useClient } from '../context/ClientContext.js';
import { useNewId } from '../hooks/useNewId.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { BoundField } from './form/BoundField.js';
import { FormSheet } from './form/FormSheet.js';

const SCHEMAS = { category: categorySchema, priceList: priceListSchema };

/** Creates a category or a price list, or renames `record`. Then calls `onSaved(id)`. */
export function NameSheet({ entity, record, title, onSaved, onClose }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const newId = useNewId();
  const form = useSchemaForm(SCHEMAS[entity], {
    id: record?.id ?? newId,
    name: record?.name ?? '',
  });

  async function saveName(payload) {
    await store.saveItem({ entity, op: record ? 'update' : 'create', payload });
    onClose();
    onSaved?.(payload.id);
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={record ? t('common.save') : t('common.add')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <BoundField name="name" label={t('common.name')} autoCapitalize="words" autoFocus />
    </FormSheet>
  );
}
