import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { describeStockChange } from '../../locales/describeStockChange.js';
import { joinDetails } from '../../locales/joinDetails.js';

function getDestination({ reason, refId }) {
  if (reason === 'sale' || reason === 'cancel') return ['InvoiceView', { saleId: refId }];
  return reason === 'return' ? ['CreditNoteView', { creditNoteId: refId }] : undefined;
}

function MoveBadge({ move }) {
  const { t } = useTranslation();
  const sale = useRecord('sale', move.refId);
  const creditNote = useRecord('creditNote', move.refId);
  if (move.isUnsent) return <StatusBadge tone="info" label={t('sync.waiting')} />;
  if (!getDestination(move)) return null;
  return (
    <StatusBadge
      tone="brand"
      label={sale?.invoiceNo ?? creditNote?.creditNoteNo ?? t('stock.viewDocument')}
    />
  );
}

export function StockMoveRow({ product, move }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const author = useRecord('user', move.byUserId);
  const destination = getDestination(move);

  return (
    <ListRow
      title={move.isOpening ? t('stock.opening') : t(`stock.reasons.${move.reason}`)}
      subtitle={joinDetails(move.note, author?.name, t('format.dateAndTime', { value: move.at }))}
      value={describeStockChange(t, product, move.qtyDelta)}
      valueTone={move.qtyDelta > 0 ? 'success' : 'text'}
      trailing={<MoveBadge move={move} />}
      onPress={destination && (() => navigation.push(...destination))}
    />
  );
}
