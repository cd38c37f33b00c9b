import {
  calculatePriceWithTaxPaise,
  isPricedAboveMrp,
} from '@pheri/domain/products/priceWithTax.js';
import { suggestSku } from '@pheri/domain/products/suggestSku.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { AmountField, IntegerField } from '../../components/form/NumberFields.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { TextField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { useRecords } from '../../hooks/storeHooks.js';
import { CategoryField, TaxRateField } from './ProductFields.js';

/** Fills in the SKU as the name is typed, unless the user has typed a SKU of their own. */
function NewProductNameField({ value, onChange, ...fieldProps }) {
  const { getFieldState, getValues, setValue } = useFormContext();
  const products = useRecords('product');

  function handleChange(name) {
    if (getValues('sku') === suggestSku(value, products)) {
      setValue('sku', suggestSku(name, products), { shouldValidate: getFieldState('sku').invalid });
    }
    onChange(name);
  }

  return <TextField value={value} onChange={handleChange} {...fieldProps} />;
}

export function IdentitySection({ isNew }) {
  const { t } = useTranslation();
  return (
    <FieldGroupCard icon="package-variant-closed" title={t('products.product')}>
      <BoundField
        name="name"
        as={isNew ? NewProductNameField : TextField}
        label={t('common.name')}
        placeholder={t('products.namePlaceholder')}
        autoCapitalize="words"
      />
      <Row align="flex-start">
        <BoundField
          fills
          name="sku"
          label={t('products.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BoundField fills name="unit" label={t('products.unit')} autoCapitalize="none" />
      </Row>
      <BoundField name="categoryId" as={CategoryField} label={t('products.category')} />
    </FieldGroupCard>
  );
}

export function PriceSection() {
  const { t } = useTranslation();
  const [pricePaise, taxRateBp, priceIncludesTax, mrpPaise] = useWatch({
    name: ['pricePaise', 'taxRateBp', 'priceIncludesTax', 'mrpPaise'],
  });
  const terms = { pricePaise, taxRateBp, priceIncludesTax, mrpPaise };
  const amountPaise = calculatePriceWithTaxPaise(terms);

  return (
    <FieldGroupCard icon="currency-inr" title={t('products.priceAndTax')}>
      <BoundField name="pricePaise" as={AmountField} label={t('products.price')} />
      <BoundField name="taxRateBp" as={TaxRateField} label={t('products.taxRate')} />
      <BoundField
        name="priceIncludesTax"
        as={SwitchField}
        label={t('products.priceIncludesTax')}
        hint={amountPaise !== null && t('products.shopPays', { amountPaise })}
      />
      {isPricedAboveMrp(terms) && (
        <Notice tone="warning" message={t('products.aboveMrp', { mrpPaise })} />
      )}
    </FieldGroupCard>
  );
}

export function StockSection({ isNew }) {
  const { t } = useTranslation();
  const unit = useWatch({ name: 'unit' });
  const quantityProps = {
    fills: true,
    as: IntegerField,
    emptyValue: 0,
    placeholder: '0',
    suffix: unit,
  };

  return (
    <FieldGroupCard
      icon="warehouse"
      title={t('stock.title')}
      description={t('products.reorderHint')}
    >
      <Row align="flex-start">
        {isNew && <BoundField name="stockQty" label={t('stock.opening')} {...quantityProps} />}
        <BoundField name="reorderLevel" label={t('products.reorderLevel')} {...quantityProps} />
      </Row>
    </FieldGroupCard>
  );
}
