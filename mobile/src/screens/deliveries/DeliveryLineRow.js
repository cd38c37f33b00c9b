import { getPieceQty } from '@pheri/domain/sales/saleQuantities.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { ReturnEntryFields } from '../../components/ReturnEntryFields.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { describeFreeGoods, describeLineQty } from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** A line to hand over. With a `refusal`, a return entry, it edits how much the shop refused. */
export function DeliveryLineRow({ line, refusal, onChange }) {
  const { t } = useTranslation();
  const product = useRecord('product', line.productId);
  const pieceQty = getPieceQty(line);
  const shortage =
    product.stockQty < pieceQty &&
    t('stock.inStockValue', { quantity: describeQuantity(t, product, product.stockQty) });

  if (refusal) {
    const ordered = t('deliveries.ordered', { quantity: describeLineQty(t, line) });
    return (
      <ReturnEntryFields
        name={line.productName}
        caption={joinDetails(ordered, describeFreeGoods(t, line), shortage)}
        unit={line.unit}
        maxQty={pieceQty}
        entry={refusal}
        onChange={onChange}
      />
    );
  }
  return (
    <ListRow
      title={line.productName}
      subtitle={describeFreeGoods(t, line)}
      value={describeLineQty(t, line)}
      trailing={shortage && <StatusBadge tone="error" label={shortage} />}
    />
  );
}
