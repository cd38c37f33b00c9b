import { canOverride } from '@pheri/domain/review/overrides.js';
import { hasPrice } from '@pheri/domain/saleDrafts/buildOffer.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton.js';
import { Column, Row } from '../../components/Flex.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useDraftActions } from './draftHooks.js';

function AddButtons({ offer, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { name, stockQty } = offer.product;
  const isOutOfStock = stockQty <= 0;
  const canAdd = hasPrice(offer) && (!isOutOfStock || canOverride(user.role, 'INSUFFICIENT_STOCK'));

  return (
    <Column gap={SPACING.tiny} align="flex-end" style={styles.addButtons}>
      {canAdd && (
        <Row gap={SPACING.small}>
          {offer.casePricePaise !== null && (
            <AppButton
              label={t('sales.item.case')}
              accessibilityLabel={t('sales.item.addCase', { name })}
              onPress={() => onChange({ caseQty: 1 })}
            />
          )}
          {offer.piecePricePaise !== null && (
            <AppButton
              label={t('common.add')}
              accessibilityLabel={t('sales.item.add', { name })}
              onPress={() => onChange({ looseQty: 1 })}
            />
          )}
        </Row>
      )}
      {isOutOfStock && <StatusBadge tone="error" label={t('stock.out')} />}
    </Column>
  );
}

/** Pieces come first, so that a second tap on Add adds a piece and not a case. */
function Steppers({ offer, item, onChange }) {
  const { t } = useTranslation();
  const { name, unit } = offer.product;
  return (
    <Column gap={SPACING.small}>
      {(offer.piecePricePaise !== null || item.looseQty > 0) && (
        <QuantityStepper
          label={t('sales.item.quantityOf', { name })}
          unit={unit}
          value={item.looseQty}
          onChange={(looseQty) => onChange({ looseQty })}
        />
      )}
      {offer.casePricePaise !== null && (
        <QuantityStepper
          label={t('sales.item.casesOf', { name })}
          unit={t('sales.item.caseUnit', { count: item.caseQty })}
          value={item.caseQty}
          onChange={(caseQty) => onChange({ caseQty })}
        />
      )}
    </Column>
  );
}

/** The steppers of a draft `item`, or the buttons that add the product if there is none. */
export function ItemQuantityControls({ offer, item }) {
  const { changeDraftItem } = useDraftActions();
  const productId = offer.product.id;
  const handleChange = (changes) => changeDraftItem(productId, changes);

  if (!item) return <AddButtons offer={offer} onChange={handleChange} />;
  // The key keeps a recycled row from passing the keyboard's focus to another product.
  return <Steppers key={productId} offer={offer} item={item} onChange={handleChange} />;
}

const styles = StyleSheet.create({
  addButtons: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
