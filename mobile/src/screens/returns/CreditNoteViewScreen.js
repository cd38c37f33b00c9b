import { hasPendingNumber } from '@pheri/domain/business/documentNumbers.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { DetailsPanel, PartiesPanel, TotalsPanel } from '../../components/DocumentPanels.js';
import { ListRow } from '../../components/ListRow.js';
import { MissingDocument } from '../../components/MissingDocument.js';
import { Notice } from '../../components/Notice.js';
import { RecordList } from '../../components/RecordList.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ShareActionBar } from '../../components/ShareActionBar.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { usePreferences, useServices } from '../../context/RuntimeContext.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useRecord } from '../../hooks/storeHooks.js';
import {
  describeCondition,
  describeLineQty,
  describeReturnReason,
  describeTaxRate,
  listTotalLines,
} from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { buildCreditNoteDocument } from '../../services/documents/buildCreditNoteDocument.js';
import { shareDocument } from '../../services/documents/shareDocument.js';

function CreditNoteLineRow({ line }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={line.productName}
      subtitle={joinDetails(
        describeLineQty(t, line),
        line.taxRateBp > 0 && describeTaxRate(t, line),
      )}
      value={formatMoney(line.lineTotalPaise)}
      trailing={
        <StatusBadge
          label={describeCondition(t, line)}
          tone={line.isSaleable ? 'success' : 'warning'}
        />
      }
    />
  );
}

export default function CreditNoteViewScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const { paperSize } = usePreferences();
  const { record: creditNote, query } = useRecordOrFetch('creditNote', params.creditNoteId);
  const author = useRecord('user', creditNote?.createdBy);
  if (!creditNote) {
    return (
      <MissingDocument
        title={t('returns.creditNote')}
        recordId={params.creditNoteId}
        query={query}
      />
    );
  }

  const { saleId, invoiceNo, invoiceDate } = creditNote;
  const details = [
    [t('common.reason'), describeReturnReason(t, creditNote)],
    [t('returns.takenBy'), author?.name],
  ];
  const shareCreditNote = () =>
    shareDocument(share, buildCreditNoteDocument(t, { creditNote, paperSize }));

  return (
    <StackScreen
      title={creditNote.creditNoteNo}
      subtitle={joinDetails(
        t('format.dateAndTime', { value: creditNote.createdAt }),
        t('returns.creditNote'),
      )}
    >
      <RecordList
        records={creditNote.lines}
        getKey={(_line, index) => String(index)}
        renderRow={(line) => <CreditNoteLineRow line={line} />}
        header={
          <>
            {hasPendingNumber(creditNote) && (
              <Notice icon="cloud-upload-outline" message={t('invoices.pendingNumber')} />
            )}
            <PartiesPanel document={creditNote} />
          </>
        }
        footer={
          <>
            <TotalsPanel lines={listTotalLines(t, creditNote)} />
            {saleId && (
              <RowGroup>
                <ListRow
                  icon="receipt-text-outline"
                  title={t('returns.againstBill', { invoiceNo })}
                  subtitle={t('format.date', { value: invoiceDate })}
                  onPress={() => navigation.navigate('InvoiceView', { saleId }, { pop: true })}
                />
              </RowGroup>
            )}
            <DetailsPanel details={details} overrides={creditNote.overrides} />
          </>
        }
      />
      <ShareActionBar
        label={t('documents.sharePdf')}
        isNew={params.isNew}
        onShare={shareCreditNote}
      />
    </StackScreen>
  );
}
