import { getListPrice, replaceListPrice } from '@pheri/domain/pricing/listPrices.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { AmountField, IntegerField } from '../../components/form/NumberFields.js';
import { useSortedRecords } from '../../hooks/storeHooks.js';
import { BarcodeField } from './ProductFields.js';

function ListPriceFields({ priceList: { id, name } }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'listPrices' });
  const unitsPerCase = useWatch({ name: 'unitsPerCase' });
  const prices = getListPrice(field.value, id);
  const errors = fieldState.error?.[field.value.findIndex((entry) => entry.priceListId === id)];

  const getFieldProps = (fieldName) => ({
    value: prices[fieldName],
    errorMessage: errors?.[fieldName]?.message,
    onChange: (paise) =>
      field.onChange(replaceListPrice(field.value, id, { ...prices, [fieldName]: paise })),
  });

  return (
    <Row align="flex-start">
      <AmountField fills label={name} {...getFieldProps('pricePaise')} />
      {(unitsPerCase !== null || prices.casePricePaise !== null) && (
        <AmountField
          fills
          label={t('products.casePrice')}
          aria-label={t('products.listCasePrice', { name })}
          {...getFieldProps('casePricePaise')}
        />
      )}
    </Row>
  );
}

/** The optional part of the product form. */
export function ProductTradeSections({ productId }) {
  const { t } = useTranslation();
  const priceLists = useSortedRecords('priceList');

  return (
    <>
      <FieldGroupCard
        icon="package-variant"
        title={t('stock.cases')}
        description={t('products.caseHint')}
      >
        <Row align="flex-start">
          <BoundField
            fills
            name="unitsPerCase"
            as={IntegerField}
            label={t('products.unitsPerCase')}
          />
          <BoundField
            fills
            name="casePricePaise"
            as={AmountField}
            label={t('products.casePrice')}
          />
        </Row>
      </FieldGroupCard>
      <FieldGroupCard icon="barcode" title={t('products.mrpAndCodes')}>
        <Row align="flex-start">
          <BoundField fills name="mrpPaise" as={AmountField} label={t('products.mrp')} />
          <BoundField
            fills
            name="hsnCode"
            label={t('products.hsnCode')}
            keyboardType="number-pad"
          />
        </Row>
        <BoundField
          name="barcode"
          as={BarcodeField}
          label={t('products.barcode')}
          productId={productId}
        />
      </FieldGroupCard>
      {priceLists.length > 0 && (
        <FieldGroupCard
          icon="tag-multiple-outline"
          title={t('pricing.lists.title')}
          description={t('pricing.lists.fallbackHint')}
        >
          {priceLists.map((priceList) => (
            <ListPriceFields key={priceList.id} priceList={priceList} />
          ))}
        </FieldGroupCard>
      )}
    </>
  );
}
