import { useTranslation } from 'react-i18next';
import { DetailsPanel, TotalsPanel } from '../../components/DocumentPanels.js';
import { EntryRow } from '../../components/EntryRow.js';
import { MediaImage } from '../../components/MediaImage.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { listSettlementLines, listTotalLines } from '../../locales/invoiceTexts.js';

/** Everything below the goods of `sale`: totals, credit notes, images and remarks. */
export function InvoiceDetails({ sale, creditNotes }) {
  const { t } = useTranslation();
  const isOwnSale = useCurrentUser().id === sale.employeeId;
  const employee = useRecord('user', sale.employeeId);
  const canceller = useRecord('user', sale.cancelledBy);
  const isDeliveredOrder = sale.type === 'market_order' && Boolean(sale.deliveredAt);

  const details = [
    [t('common.note'), sale.note],
    [t('invoices.paymentReference'), sale.paymentReference],
    [
      t('invoices.delivered'),
      isDeliveredOrder && t('format.dateAndTime', { value: sale.deliveredAt }),
    ],
    [t('invoices.salesperson'), !isOwnSale && employee?.name],
    [t('invoices.cancelledBy'), canceller?.name],
  ];

  return (
    <>
      <TotalsPanel
        lines={[...listTotalLines(t, sale), ...listSettlementLines(t, sale, creditNotes)]}
      />
      <RowGroup>
        {creditNotes
          .filter((creditNote) => creditNote.saleId === sale.id)
          .map((creditNote) => (
            <EntryRow key={creditNote.id} entity="creditNote" record={creditNote} />
          ))}
      </RowGroup>
      <MediaImage
        kind="signature"
        mediaKey={sale.orderSignatureKey}
        label={t('invoices.orderSignature')}
      />
      <MediaImage
        kind="signature"
        mediaKey={sale.signatureKey}
        label={sale.orderSignatureKey ? t('invoices.deliverySignature') : t('media.signature')}
      />
      <MediaImage kind="receipt" mediaKey={sale.receiptPhotoKey} label={t('media.photo')} />
      <DetailsPanel details={details} overrides={sale.overrides} />
    </>
  );
}
