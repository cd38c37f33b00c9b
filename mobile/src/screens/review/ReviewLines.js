import { formatShortMoney } from '@pheri/domain/common/money.js';
import { calculateLineAmounts } from '@pheri/domain/sales/saleAmounts.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { describeLineQty } from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';

function describeQtyAndPrice(t, { qty, isCase, unitPricePaise }, unit = '') {
  if (qty === null) return null;
  const quantity = describeLineQty(t, { qty, isCase, unit }).trim();
  return unitPricePaise === null ? quantity : `${quantity} × ${formatShortMoney(unitPricePaise)}`;
}

/** Returns the line's amount with tax, or null if the line lacks a readable price. */
function formatLineAmount(line) {
  const isPriced = line.unitPricePaise !== null && line.taxRateBp !== null;
  if (line.qty === null || !isPriced) return null;
  const { lineTotalPaise, taxPaise } = calculateLineAmounts(line);
  return formatShortMoney(lineTotalPaise + taxPaise);
}

function LineRow({ line, invoiceLine }) {
  const { t } = useTranslation();
  const product = useRecord('product', invoiceLine?.productId ?? line.productId);
  const { discountBp, freeQty, taxRateBp } = line;

  return (
    <ListRow
      title={product?.name ?? t('review.unknownProduct')}
      subtitle={joinDetails(
        describeQtyAndPrice(t, line, product?.unit),
        discountBp > 0 && t('sales.item.off', { discountBp }),
        taxRateBp > 0 && !line.priceIncludesTax && t('review.lineTax', { taxRateBp }),
        freeQty > 0 && t('review.lineFree', { freeQty }),
        line.isSaleable === false && t('returns.conditions.damaged'),
      )}
      value={formatLineAmount(line)}
    />
  );
}

/** The `lines` of `readItemDetails`. A line with a `lineIndex` refers to that line of `sale`. */
export function ReviewLines({ title, lines, sale }) {
  if (!lines?.length) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} invoiceLine={sale?.lines[line.lineIndex]} />
        ))}
      </RowGroup>
    </>
  );
}
