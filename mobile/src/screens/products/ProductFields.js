import { findProductsByBarcode } from '@pheri/domain/products/barcodes.js';
import { STANDARD_TAX_RATES_BP } from '@pheri/domain/products/priceWithTax.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { Row } from '../../components/Flex.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { PercentField } from '../../components/form/NumberFields.js';
import { PickerField } from '../../components/form/PickerField.js';
import { TextField } from '../../components/form/TextField.js';
import { IconAction } from '../../components/IconAction.js';
import { NameSheet } from '../../components/NameSheet.js';
import { SPACING } from '../../constants/theme.js';
import { useRecordOptions, useRecords } from '../../hooks/storeHooks.js';

export function CategoryField(fieldProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const options = [{ value: null, label: t('common.none') }, ...useRecordOptions('category')];

  return (
    <Row gap={SPACING.tiny} align="flex-end">
      <PickerField fills options={options} {...fieldProps} />
      <IconAction
        icon="plus"
        tone="brand"
        label={t('products.categories.new')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <NameSheet
          entity="category"
          title={t('products.categories.new')}
          onSaved={fieldProps.onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Row>
  );
}

/** Offers the standard GST rates, and takes any other as a typed percentage. */
export function TaxRateField({ ref, label, value, onChange, errorMessage }) {
  const { t } = useTranslation();
  const [isOtherRate, setIsOtherRate] = useState(
    value !== null && !STANDARD_TAX_RATES_BP.includes(value),
  );
  const options = [
    ...STANDARD_TAX_RATES_BP.map((rateBp) => ({
      value: rateBp,
      label: t('format.percent', { value: rateBp }),
    })),
    { value: 'other', label: t('products.otherRate') },
  ];

  function handleChoice(choice) {
    setIsOtherRate(choice === 'other');
    if (choice !== 'other') onChange(choice);
  }

  return (
    <>
      <FieldFrame
        label={label}
        errorMessage={!isOtherRate && errorMessage && t('products.chooseRate')}
      >
        <ChoiceChips
          wraps
          options={options}
          value={isOtherRate ? 'other' : value}
          onChange={handleChoice}
        />
      </FieldFrame>
      {isOtherRate && (
        <PercentField
          ref={ref}
          label={t('products.otherRateLabel')}
          value={value}
          onChange={onChange}
          errorMessage={errorMessage}
        />
      )}
    </>
  );
}

export function BarcodeField({ productId, ...fieldProps }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const products = useRecords('product');
  const { value, onChange } = fieldProps;
  const otherProduct = useMemo(
    () => findProductsByBarcode(products, value ?? '').find(({ id }) => id !== productId),
    [products, value, productId],
  );

  function handleScan(code) {
    setIsScanning(false);
    onChange(code);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoCapitalize="none"
        autoCorrect={false}
        hint={otherProduct && t('products.sharedBarcode', { name: otherProduct.name })}
        endAction={
          <IconAction
            icon="barcode-scan"
            tone="brand"
            label={t('products.scanner.title')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && <BarcodeScanner onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
