import {
  invoicedReturnSchema,
  uninvoicedReturnSchema,
} from '@pheri/domain/creditNotes/creditNoteSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/MissingRecord.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { InvoicedReturnForm } from './InvoicedReturnForm.js';
import { ReturnBillChooser } from './ReturnBillChooser.js';
import { UninvoicedReturnForm } from './UninvoicedReturnForm.js';

const returnSchema = invoicedReturnSchema.or(uninvoicedReturnSchema);

/** Returns the valid payload, if any, that the review entry had when the screen opened. */
function useResentPayload(reviewItemId) {
  const reviewEntry = useReviewEntries().find((entry) => entry.id === reviewItemId);
  const [payload] = useState(() => returnSchema.safeParse(reviewEntry?.payload).data);
  return payload;
}

export default function NewReturnScreen({ route: { params } }) {
  const { t } = useTranslation();
  const resentPayload = useResentPayload(params.reviewItemId);
  const { saleId, customerId } = resentPayload ?? params;

  if (saleId) {
    return <InvoicedReturnForm key={saleId} saleId={saleId} resentPayload={resentPayload} />;
  }
  if (resentPayload || params.isUninvoiced) {
    return <UninvoicedReturnForm customerId={customerId} resentPayload={resentPayload} />;
  }
  if (customerId) return <ReturnBillChooser customerId={customerId} />;

  return <MissingRecord title={t('returns.title')} icon="alert-circle-outline" />;
}
