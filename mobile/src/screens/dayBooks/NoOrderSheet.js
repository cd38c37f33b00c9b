import { MAX_NOTE_LENGTH } from '@pheri/domain/common/limits.js';
import { NO_ORDER_REASONS } from '@pheri/domain/visits/visitSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { TextField } from '../../components/form/TextField.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useNewId } from '../../hooks/useNewId.js';
import { describeError } from '../../locales/describeError.js';

export function NoOrderSheet({ dayBookId, customer, onClose }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { getNow } = useServices();
  const id = useNewId();
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [error, setError] = useState(null);
  const options = NO_ORDER_REASONS.map((value) => ({
    value,
    label: t(`entries.noOrderReasons.${value}`),
  }));

  async function saveVisit() {
    const payload = { id, dayBookId, customerId: customer.id, reason, note, createdAt: getNow() };
    try {
      await store.saveItem({ entity: 'visit', op: 'create', payload });
      onClose();
    } catch (saveError) {
      setError(saveError);
    }
  }

  return (
    <BottomSheet title={customer.name} hasUnsavedInput={note !== ''} onClose={onClose}>
      <ScrollBody>
        <FieldFrame label={t('dayBooks.noOrder.reason')}>
          <ChoiceChips wraps options={options} value={reason} onChange={setReason} />
        </FieldFrame>
        <TextField
          label={t('common.optional', { label: t('common.note') })}
          value={note}
          onChange={setNote}
          maxLength={MAX_NOTE_LENGTH}
        />
      </ScrollBody>
      <ActionBar errorMessage={error && describeError(t, error)}>
        <AppButton
          fills
          mode="filled"
          icon="check"
          label={t('dayBooks.noOrder.save')}
          disabled={!reason}
          onPress={saveVisit}
        />
      </ActionBar>
    </BottomSheet>
  );
}
