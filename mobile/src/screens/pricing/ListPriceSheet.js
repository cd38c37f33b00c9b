import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import {
  getListPrice,
  listPriceSchema,
  replaceListPrice,
} from '@pheri/domain/pricing/listPrices.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { useClient } from '../../context/ClientContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describePrice, describeTax } from '../../locales/pricingTexts.js';

export function ListPriceSheet({ product, priceListId, onClose }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const form = useSchemaForm(listPriceSchema, getListPrice(product.listPrices, priceListId));
  const hasCasePrice =
    product.unitsPerCase !== null || form.formState.defaultValues.casePricePaise !== null;
  const describeStandardPrice = (isCase) =>
    t('pricing.lists.standardValue', {
      price: describePrice(t, getUnitPricePaise(product, null, isCase)),
    });

  async function savePrices(prices) {
    const listPrices = replaceListPrice(product.listPrices, priceListId, prices);
    await store.saveItem({
      entity: 'product',
      op: 'update',
      payload: { id: product.id, listPrices },
    });
    onClose();
  }

  return (
    <FormSheet title={product.name} form={form} onSubmit={savePrices} onClose={onClose}>
      <AppText tone="muted">
        {joinDetails(describeTax(t, product), t('pricing.lists.fallbackHint'))}
      </AppText>
      <Row align="flex-start">
        <BoundField
          fills
          autoFocus
          name="pricePaise"
          as={AmountField}
          label={t('products.price')}
          hint={describeStandardPrice(false)}
        />
        {hasCasePrice && (
          <BoundField
            fills
            name="casePricePaise"
            as={AmountField}
            label={t('products.casePrice')}
            hint={describeStandardPrice(true)}
          />
        )}
      </Row>
    </FormSheet>
  );
}
