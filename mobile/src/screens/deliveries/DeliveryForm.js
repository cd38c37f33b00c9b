import { priceReturn } from '@pheri/domain/creditNotes/priceReturn.js';
import {
  buildReturnEntries,
  changeReturnEntry,
  splitReturnEntry,
} from '@pheri/domain/creditNotes/returnEntries.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SignaturePad } from '../../components/SignaturePad.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSaveWithSignature } from '../../hooks/useSaveWithSignature.js';
import { describeError } from '../../locales/describeError.js';
import { DeliveryLineRow } from './DeliveryLineRow.js';
import { DeliveryTotals } from './DeliveryTotals.js';

export function DeliveryForm({ order }) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const signatureRef = useRef(null);
  const saveWithSignature = useSaveWithSignature(signatureRef);
  const [isSigned, setIsSigned] = useState(false);
  const [hasRefusal, setHasRefusal] = useState(false);
  const [refusals, setRefusals] = useState(() => buildReturnEntries(order));
  const [saveError, setSaveError] = useState(null);
  const refusedLines = hasRefusal ? refusals.flatMap(splitReturnEntry) : [];
  useDiscardGuard(isSigned || refusedLines.length > 0);

  function changeRefusal(lineIndex, changes) {
    setRefusals((previous) => changeReturnEntry(previous, lineIndex, changes));
  }

  function buildIntents(signatureKey) {
    const payload = {
      id: order.id,
      status: 'delivered',
      occurredAt: getNow(),
      refusedLines,
      signatureKey,
    };
    return [{ entity: 'sale', op: 'update', payload }];
  }

  async function saveDelivery() {
    setSaveError(null);
    await saveWithSignature(buildIntents).catch(setSaveError);
  }

  return (
    <>
      <ScrollBody>
        {Boolean(order.note) && <Notice icon="note-text-outline" message={order.note} />}
        <SwitchField
          label={t('deliveries.hasRefusal')}
          hint={t('deliveries.hasRefusalHint')}
          value={hasRefusal}
          onChange={setHasRefusal}
        />
        <RowGroup>
          {order.lines.map((line, lineIndex) => (
            <DeliveryLineRow
              key={line.id}
              line={line}
              refusal={hasRefusal ? refusals[lineIndex] : null}
              onChange={(changes) => changeRefusal(lineIndex, changes)}
            />
          ))}
        </RowGroup>
        <DeliveryTotals
          order={order}
          creditPaise={priceReturn(order, refusedLines).totals.totalPaise}
        />
        <SignaturePad ref={signatureRef} onSignedChange={setIsSigned} />
      </ScrollBody>
      <ActionBar errorMessage={saveError && describeError(t, saveError)}>
        <AppButton
          fills
          mode="filled"
          icon="truck-check-outline"
          label={t('deliveries.save')}
          onPress={saveDelivery}
        />
      </ActionBar>
    </>
  );
}
