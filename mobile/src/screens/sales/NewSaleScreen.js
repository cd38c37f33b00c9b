import { canAddEntries } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { buildRebillFields, buildResendFields } from '@pheri/domain/saleDrafts/buildDraft.js';
import { createSaleSchema } from '@pheri/domain/sales/saleSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/MissingRecord.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { CustomerChooser } from './CustomerChooser.js';
import { DayBookChooser } from './DayBookChooser.js';
import { SaleDraftProvider } from './SaleDraftProvider.js';
import { SaleEditor } from './SaleEditor.js';

/** Asks for the day book and the customer unless `params` or the copied `original` name them. */
function SaleEntry({ title, params, original, buildCopyFields }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const namedDayBook = useRecord('dayBook', params.dayBookId ?? original?.dayBookId);
  const ownDayBook = useEntryDayBook();
  const dayBook = [namedDayBook, ownDayBook].find((candidate) => canAddEntries(user, candidate));
  const customer = useRecord('customer', params.customerId ?? original?.customerId);

  if (!dayBook) {
    return (
      <DayBookChooser
        title={title}
        routeId={customer?.routeId}
        isClosed={Boolean(namedDayBook ?? ownDayBook)}
        onSelect={(dayBookId) => navigation.setParams({ dayBookId })}
      />
    );
  }
  if (!customer) {
    return (
      <CustomerChooser
        title={title}
        dayBook={dayBook}
        onSelect={(customerId) => navigation.setParams({ customerId })}
      />
    );
  }

  const { rebillSaleId, reviewItemId } = params;
  const draftKey = reviewItemId ?? rebillSaleId ?? customer.id;
  return (
    <SaleDraftProvider
      key={draftKey}
      draftKey={draftKey}
      customer={customer}
      entryFields={{ customerId: customer.id, dayBookId: dayBook.id, rebillSaleId, reviewItemId }}
      buildCopyFields={(getOffer) => buildCopyFields?.(original, getOffer)}
    >
      <SaleEditor
        title={title}
        customer={customer}
        onContinue={() => navigation.navigate('Payment', { draftKey, dayBookId: dayBook.id })}
      />
    </SaleDraftProvider>
  );
}

function RebillEntry({ params }) {
  const { t } = useTranslation();
  const { record: sale, query } = useRecordOrFetch('sale', params.rebillSaleId);
  if (!sale) {
    return (
      <StackScreen title={t('sales.new')}>
        <RemoteStatus query={query} />
      </StackScreen>
    );
  }
  const title = t('sales.rebill', { invoiceNo: sale.invoiceNo });
  return (
    <SaleEntry title={title} params={params} original={sale} buildCopyFields={buildRebillFields} />
  );
}

function ResendEntry({ params }) {
  const { t } = useTranslation();
  const entry = useReviewEntries().find(({ id }) => id === params.reviewItemId);
  const payload = createSaleSchema.safeParse(entry?.payload).data;
  const title = t('sales.edit');
  if (!payload) {
    return (
      <MissingRecord title={title} icon="pencil-off-outline" reason={t('sales.notEditable')} />
    );
  }
  return (
    <SaleEntry
      title={title}
      params={params}
      original={payload}
      buildCopyFields={buildResendFields}
    />
  );
}

export default function NewSaleScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  if (params.reviewItemId) return <ResendEntry params={params} />;
  if (params.rebillSaleId) return <RebillEntry params={params} />;
  return <SaleEntry title={t('sales.new')} params={params} />;
}
