import { EMPTY_ITEM } from '@pheri/domain/saleDrafts/draftItems.js';
import { priceItem } from '@pheri/domain/saleDrafts/priceDraft.js';
import { getUnbookedQty, isLowOnStock } from '@pheri/domain/stock/stockLevels.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { describeCasePrice, describeNextStep, describePiecePrice } from './describeOffer.js';
import { useDraft } from './draftHooks.js';
import { ItemQuantityControls } from './ItemQuantityControls.js';

function PriceAndStock({ offer, item, isAdded }) {
  const { t } = useTranslation();
  const { product } = offer;
  const piecePrice = describePiecePrice(t, offer, item);
  const casePrice = (isAdded || !piecePrice) && describeCasePrice(t, offer, item);

  return (
    <>
      <AppText variant="caption" tone="muted">
        {[piecePrice, casePrice].filter(Boolean).join('\n') || t('sales.item.noPrice')}
      </AppText>
      {product.stockQty > 0 && (
        <AppText variant="caption" tone={isLowOnStock(product) ? 'warning' : 'muted'}>
          {t('sales.item.left', { quantity: describeQuantity(t, product, product.stockQty) })}
        </AppText>
      )}
    </>
  );
}

function ItemAmount({ totalPaise, benefit: { freeQty }, discountBp }) {
  const { t } = useTranslation();
  return (
    <Row wraps gap={SPACING.tiny}>
      <AppText variant="label" tone="brand">
        {t('format.money', { value: totalPaise })}
      </AppText>
      <AppIcon name="pencil-outline" tone="brand" size={14} />
      {freeQty > 0 && <StatusBadge tone="success" label={t('sales.item.free', { freeQty })} />}
      {discountBp > 0 && <StatusBadge tone="success" label={t('sales.item.off', { discountBp })} />}
    </Row>
  );
}

function StockWarning({ product, pieceQty }) {
  const { t } = useTranslation();
  if (pieceQty === 0 || pieceQty <= getUnbookedQty(product)) return null;
  const isShort = pieceQty > product.stockQty;
  const message = isShort
    ? t('sales.item.insufficient', {
        quantity: describeQuantity(t, product, pieceQty - Math.max(0, product.stockQty)),
      })
    : t('sales.item.booked', { quantity: describeQuantity(t, product, product.bookedQty) });
  return (
    <AppText variant="label" tone={isShort ? 'error' : 'warning'} aria-live="polite">
      {message}
    </AppText>
  );
}

/** A product with its quantities in the draft. Pressing an added one calls `onEdit(offer)`. */
export const SaleProductRow = memo(function SaleProductRow({ productId, getOffer, onEdit }) {
  const { t } = useTranslation();
  const addedItem = useDraft((draft) => draft.items[productId]);
  const tradeDiscountBp = useDraft((draft) => draft.tradeDiscountBp);
  const offer = getOffer(productId);
  if (!offer) return null;

  const item = addedItem ?? EMPTY_ITEM;
  const pricedItem = priceItem(item, offer, tradeDiscountBp);
  return (
    <Column gap={SPACING.tiny} style={styles.row}>
      <Row gap={SPACING.small} align="flex-start">
        <Pressable
          role={addedItem && 'button'}
          accessibilityHint={addedItem && t('sales.item.editHint')}
          disabled={!addedItem}
          onPress={() => onEdit(offer)}
          style={({ pressed }) => [styles.details, pressed && styles.pressed]}
        >
          <AppText variant="strong" numberOfLines={3}>
            {offer.product.name}
          </AppText>
          <PriceAndStock offer={offer} item={item} isAdded={Boolean(addedItem)} />
          {addedItem && <ItemAmount {...pricedItem} />}
        </Pressable>
        <ItemQuantityControls offer={offer} item={addedItem} />
      </Row>
      {pricedItem.nextStep && (
        <AppText variant="caption" tone="success">
          {describeNextStep(t, pricedItem)}
        </AppText>
      )}
      <StockWarning product={offer.product} pieceQty={pricedItem.pieceQty} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  details: { flex: 1, gap: 2, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
