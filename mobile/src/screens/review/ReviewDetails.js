import { formatShortMoney } from '@pheri/domain/common/money.js';
import { readItemDetails } from '@pheri/domain/review/readItemDetails.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow.js';
import { ListRow } from '../../components/ListRow.js';
import { MediaImage } from '../../components/MediaImage.js';
import { Panel } from '../../components/Panel.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ReviewLines } from './ReviewLines.js';

// For these entities `reason` is the user's own text. For others it is a code.
const FREE_TEXT_REASON_ENTITIES = ['sale', 'collection', 'creditNote'];

const formatAmount = (amountPaise) => amountPaise !== null && formatShortMoney(amountPaise);

/** Returns `[labelKey, text]` for each field that the entry has. */
function listFieldTexts(t, entity, details) {
  const { type, date, qtyDelta, discountPaise, creditLimitPaise } = details;
  return Object.entries({
    type: type && t(`entries.saleTypes.${type}`),
    date: date && t('format.date', { value: date }),
    sku: details.sku,
    phone: details.phone,
    stockChange: qtyDelta && String(qtyDelta),
    price: formatAmount(details.pricePaise),
    discount: discountPaise && formatAmount(discountPaise),
    creditLimit: creditLimitPaise === 0 ? t('common.none') : formatAmount(creditLimitPaise),
    countedCash: formatAmount(details.countedCashPaise),
    receivedCash: formatAmount(details.receivedCashPaise),
    reference: details.reference ?? details.paymentReference,
    reason: FREE_TEXT_REASON_ENTITIES.includes(entity) && details.reason,
    note: details.note ?? details.notes,
  }).filter(([, text]) => text);
}

function CustomerRow({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, name, balancePaise, creditLimitPaise } = customer;

  return (
    <ListRow
      icon="storefront-outline"
      title={name}
      subtitle={joinDetails(
        t('review.balance', { balancePaise }),
        creditLimitPaise > 0 && t('review.limit', { creditLimitPaise }),
      )}
      onPress={() => navigation.navigate('CustomerLedger', { customerId })}
    />
  );
}

/** What was entered: the shop and bill concerned, the lines, other fields, and the images. */
export function ReviewDetails({ entry }) {
  const { t } = useTranslation();
  const details = useMemo(() => readItemDetails(entry.payload), [entry.payload]);
  const isSaleUpdate = entry.entity === 'sale' && entry.op === 'update';
  const { record: sale } = useRecordOrFetch('sale', isSaleUpdate ? entry.recordId : details.saleId);
  const customer = useRecord('customer', entry.customerId ?? entry.recordId);
  const fieldTexts = listFieldTexts(t, entry.entity, details);

  return (
    <>
      <RowGroup>
        {customer && <CustomerRow customer={customer} />}
        {sale && <EntryRow entity="sale" record={sale} />}
      </RowGroup>
      <ReviewLines title={t('review.items')} lines={details.lines} sale={sale} />
      <ReviewLines title={t('review.refusedItems')} lines={details.refusedLines} sale={sale} />
      {fieldTexts.length > 0 && (
        <Panel isTinted gap={SPACING.small}>
          {fieldTexts.map(([key, text]) => (
            <SummaryLine key={key} label={t(`review.fields.${key}`)} value={text} />
          ))}
        </Panel>
      )}
      <MediaImage kind="signature" mediaKey={details.signatureKey} label={t('review.signature')} />
      <MediaImage
        kind="receipt"
        mediaKey={details.receiptPhotoKey ?? details.photoKey}
        label={t('review.photo')}
      />
    </>
  );
}
