import { MAX_QTY } from '@pheri/domain/common/limits.js';
import { countPieces } from '@pheri/domain/stock/stockAdjustment.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { SPACING } from '../../constants/theme.js';
import { describeQuantity } from '../../locales/describeQuantity.js';

/** A product on a stock receipt. `quantity` is `{ caseQty, looseQty }` once it has been added. */
export function ReceiptRow({ product, quantity, onAdd, onChange, onRemove }) {
  const { t } = useTranslation();
  const { name, unit, unitsPerCase, stockQty } = product;
  const before = describeQuantity(t, product, stockQty);

  if (!quantity) {
    return (
      <ListRow
        title={name}
        subtitle={t('stock.inStockValue', { quantity: before })}
        trailing={
          <AppButton
            label={t('common.add')}
            accessibilityLabel={t('sales.item.add', { name })}
            onPress={onAdd}
          />
        }
      />
    );
  }

  const pieceQty = countPieces(quantity, unitsPerCase);
  const remainingQty = MAX_QTY - pieceQty;
  const after = describeQuantity(t, product, stockQty + pieceQty);
  return (
    <>
      <ListRow
        title={name}
        subtitle={t('stock.receipt.stockChange', { before, after })}
        trailing={
          <IconAction
            icon="close"
            tone="muted"
            label={t('stock.receipt.removeNamed', { name })}
            onPress={onRemove}
          />
        }
      />
      <Row wraps gap={SPACING.small} style={styles.steppers}>
        {unitsPerCase !== null && (
          <QuantityStepper
            label={t('sales.item.casesOf', { name })}
            unit={t('sales.item.caseUnit', { count: quantity.caseQty })}
            value={quantity.caseQty}
            max={quantity.caseQty + Math.floor(remainingQty / unitsPerCase)}
            onChange={(caseQty) => onChange({ ...quantity, caseQty })}
          />
        )}
        <QuantityStepper
          label={t('stock.receipt.piecesOf', { name })}
          unit={unit}
          value={quantity.looseQty}
          max={quantity.looseQty + remainingQty}
          onChange={(looseQty) => onChange({ ...quantity, looseQty })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
});
