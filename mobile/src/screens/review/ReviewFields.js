import { formatShortMoney } from '@pheri/domain/common/money.js';
import { readItemDetails } from '@pheri/domain/review/readItemDetails.js';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';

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

/** The single-valued fields of a review `entry`, such as its note or a requested credit limit. */
export function ReviewFields({ entry }) {
  const { t } = useTranslation();
  const fieldTexts = listFieldTexts(t, entry.entity, readItemDetails(entry.payload));
  if (fieldTexts.length === 0) return null;

  return (
    <Panel isTinted gap={SPACING.small}>
      {fieldTexts.map(([key, text]) => (
        <SummaryLine key={key} label={t(`review.fields.${key}`)} value={text} />
      ))}
    </Panel>
  );
}
