import { omitDefault } from '@pheri/domain/saleDrafts/buildDraft.js';
import { canEditPrices, itemTermsSchema } from '@pheri/domain/saleDrafts/draftChecks.js';
import { EMPTY_ITEM } from '@pheri/domain/saleDrafts/draftItems.js';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { AmountField, PercentField } from '../../components/form/NumberFields.js';
import { useBusiness, useCurrentUser } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeCasePrice, describePiecePrice } from './describeOffer.js';
import { useDraftActions } from './draftHooks.js';
import { TermsSheet } from './TermsSheet.js';

function PriceFields({ offer }) {
  const { t } = useTranslation();
  const hint = offer.product.priceIncludesTax
    ? t('sales.terms.withTax')
    : t('sales.terms.beforeTax');
  return (
    <Row align="flex-start">
      {offer.casePricePaise !== null && (
        <BoundField
          fills
          name="casePricePaise"
          as={AmountField}
          label={t('products.casePrice')}
          hint={hint}
        />
      )}
      {offer.piecePricePaise !== null && (
        <BoundField
          fills
          name="piecePricePaise"
          as={AmountField}
          label={t('products.price')}
          hint={hint}
        />
      )}
    </Row>
  );
}

/** Edits the trade discount of one draft item and, if the user's role allows, its prices. */
export function ItemTermsSheet({ offer, onClose }) {
  const { t } = useTranslation();
  const isPriceEditable = canEditPrices(useCurrentUser(), useBusiness());
  const { getDraft, changeDraftItem } = useDraftActions();
  const { items, tradeDiscountBp } = getDraft();
  const item = items[offer.product.id];
  const hasOwnPrice = item.casePricePaise !== null || item.piecePricePaise !== null;
  const form = useSchemaForm(itemTermsSchema, {
    casePricePaise: item.casePricePaise ?? offer.casePricePaise,
    piecePricePaise: item.piecePricePaise ?? offer.piecePricePaise,
    discountBp: item.discountBp ?? tradeDiscountBp,
  });

  function applyChanges(changes) {
    changeDraftItem(offer.product.id, changes);
    onClose();
  }

  function applyTerms(values) {
    applyChanges({
      casePricePaise: omitDefault(values.casePricePaise, offer.casePricePaise),
      piecePricePaise: omitDefault(values.piecePricePaise, offer.piecePricePaise),
      discountBp: omitDefault(values.discountBp, tradeDiscountBp),
    });
  }

  return (
    <TermsSheet title={offer.product.name} form={form} onSubmit={applyTerms}>
      <AppText tone="muted">
        {t('sales.terms.usualPrice', {
          prices: joinDetails(
            describePiecePrice(t, offer, EMPTY_ITEM),
            describeCasePrice(t, offer, EMPTY_ITEM),
          ),
          taxRateBp: offer.product.taxRateBp,
        })}
      </AppText>
      {isPriceEditable && <PriceFields offer={offer} />}
      {hasOwnPrice && (
        <AppButton
          icon="restore"
          label={t('sales.terms.useUsualPrice')}
          onPress={() => applyChanges({ casePricePaise: null, piecePricePaise: null })}
        />
      )}
      <BoundField
        name="discountBp"
        as={PercentField}
        emptyValue={0}
        label={t('sales.terms.tradeDiscount')}
        hint={t('sales.terms.itemDiscountHint')}
      />
      <AppButton
        mode="text"
        tone="error"
        icon="delete-outline"
        label={t('sales.terms.removeItem')}
        onPress={() => applyChanges(EMPTY_ITEM)}
      />
    </TermsSheet>
  );
}
