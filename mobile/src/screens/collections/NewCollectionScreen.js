import { createCollectionSchema } from '@pheri/domain/collections/collectionSchemas.js';
import { canAddEntries } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useCurrentUser, useRecord, useRecords } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useSaveWithApproval } from '../../hooks/useSaveWithApproval.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { describeBalance } from '../../locales/describeBalance.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { CollectionFields } from './CollectionFields.js';

const NEW_COLLECTION = { amountPaise: null, mode: 'cash', reference: null, photoKey: null };

function DebtorField() {
  const { t } = useTranslation();
  const customers = useRecords('customer');
  const debtors = useMemo(
    () => customers.filter((customer) => customer.balancePaise > 0),
    [customers],
  );

  return (
    <BoundField
      name="customerId"
      as={RecordSelectField}
      label={t('customers.shop')}
      records={debtors}
      getSubtitle={(customer) => describeBalance(t, customer)}
    />
  );
}

export default function NewCollectionScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const user = useCurrentUser();
  const saveWithApproval = useSaveWithApproval();
  const resentPayload = useReviewEntries().find(
    (entry) => entry.id === params.reviewItemId,
  )?.payload;
  const dayBook = useEntryDayBook(resentPayload?.dayBookId ?? params.dayBookId);
  const form = useSchemaForm(createCollectionSchema, {
    ...NEW_COLLECTION,
    id: useNewId(),
    customerId: params.customerId ?? null,
    createdAt: getNow(),
    ...resentPayload,
  });
  const customer = useRecord('customer', useWatch({ control: form.control, name: 'customerId' }));

  async function saveCollection(values) {
    // A manager's collection needs no day book, so a closed one does not stop it.
    const usesDayBook = dayBook && (canAddEntries(user, dayBook) || !canManage(user));
    const payload = {
      ...values,
      dayBookId: usesDayBook ? dayBook.id : null,
      reference: values.mode === 'cash' ? null : values.reference,
      createdAt: resentPayload?.createdAt ?? getNow(),
    };
    const outcome = await saveWithApproval([{ entity: 'collection', op: 'create', payload }]);
    if (outcome === 'saved') {
      navigation.replace('CollectionView', { collectionId: payload.id, isNew: true });
    }
    if (outcome === 'sentForApproval') navigation.goBack();
  }

  return (
    <FormScreen
      title={t('collections.new')}
      subtitle={
        customer &&
        joinDetails(
          customer.name,
          t('entries.due', { amountPaise: Math.max(0, customer.balancePaise) }),
        )
      }
      form={form}
      submitLabel={t('collections.save')}
      onSubmit={saveCollection}
    >
      {!params.customerId && <DebtorField />}
      <CollectionFields customer={customer} />
    </FormScreen>
  );
}
