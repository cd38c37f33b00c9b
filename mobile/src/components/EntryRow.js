import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../locales/joinDetails.js';
import { ListRow } from './ListRow.js';
import { PendingBadge } from './PendingBadge.js';
import { SaleStatusBadge } from './SaleStatusBadge.js';
import { StatusBadge } from './StatusBadge.js';

export const COLLECTION_MODE_ICONS = {
  cash: 'cash',
  upi: 'cellphone-check',
  cheque: 'checkbook',
  bank: 'bank-outline',
  credit: 'eraser',
};

function describeSale(t, sale) {
  return {
    icon: 'receipt-text-outline',
    iconTone: sale.status === 'cancelled' ? 'muted' : 'brand',
    name: sale.invoiceNo,
    detail:
      sale.balancePaise > 0
        ? t('entries.due', { amountPaise: sale.balancePaise })
        : sale.cancelReason,
    value: formatShortMoney(sale.totalPaise),
    isStruckOut: sale.status === 'cancelled',
    badge: <SaleStatusBadge sale={sale} />,
    destination: ['InvoiceView', { saleId: sale.id }],
  };
}

function describeCollection(t, { id, mode, reference, amountPaise, status }) {
  const isReversed = status === 'reversed';
  return {
    icon: COLLECTION_MODE_ICONS[mode],
    iconTone: isReversed ? 'muted' : 'success',
    name: t(`entries.collectionTitles.${mode}`),
    detail: reference && mode !== 'credit' ? t('entries.reference', { reference }) : reference,
    value: formatShortMoney(amountPaise),
    valueTone: 'success',
    isStruckOut: isReversed,
    badge: isReversed && <StatusBadge label={t('entries.reversed')} />,
    destination: ['CollectionView', { collectionId: id }],
  };
}

function describeCreditNote(t, { id, creditNoteNo, invoiceNo, totalPaise }) {
  return {
    icon: 'keyboard-return',
    iconTone: 'warning',
    name: creditNoteNo,
    detail: invoiceNo,
    value: formatShortMoney(-totalPaise),
    badge: <StatusBadge label={t('entries.return')} tone="warning" />,
    destination: ['CreditNoteView', { creditNoteId: id }],
  };
}

function describeVisit(t, { reason, note }) {
  const detail = joinDetails(t(`entries.noOrderReasons.${reason}`), note);
  return { icon: 'store-off-outline', iconTone: 'muted', name: t('entries.noOrder'), detail };
}

const DESCRIBERS = {
  sale: describeSale,
  collection: describeCollection,
  creditNote: describeCreditNote,
  visit: describeVisit,
};

/**
 * The row of a sale, collection, credit note or visit, which opens it. `showsCustomer` leads with the
 * customer's name, and `showsTime` gives the time in place of the date. Other props go to ListRow.
 */
export function EntryRow({ entity, record, showsCustomer, showsTime, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, detail, badge, destination, ...appearance } = DESCRIBERS[entity](t, record);
  const moment = showsTime
    ? t('format.time', { value: record.createdAt })
    : t('format.shortDate', { value: record.date });

  return (
    <ListRow
      {...appearance}
      title={showsCustomer ? record.customerName : name}
      subtitle={joinDetails(showsCustomer && name, moment, detail)}
      trailing={<PendingBadge recordId={record.id}>{badge}</PendingBadge>}
      onPress={destination && (() => navigation.push(...destination))}
      {...rowProps}
    />
  );
}
