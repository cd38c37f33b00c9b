import { amountSchema } from '@pheri/domain/common/fieldSchemas.js';
import {
  EMPTY_RETURN_ENTRY,
  mergeReturnLines,
  splitReturnEntry,
} from '@pheri/domain/creditNotes/returnEntries.js';
import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import { calculateSaleTotals } from '@pheri/domain/sales/saleAmounts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { RecordList } from '../../components/RecordList.js';
import { RecordSelectSheet } from '../../components/RecordSelectSheet.js';
import { ReturnEntryFields } from '../../components/ReturnEntryFields.js';
import { useRecord, useTable } from '../../hooks/storeHooks.js';
import { describeTaxRate } from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ReturnFormFrame } from './ReturnFormFrame.js';

const hasValidRate = ({ unitPricePaise }) => amountSchema.safeParse(unitPricePaise).success;

function buildEntry(product, priceListId) {
  return {
    ...EMPTY_RETURN_ENTRY,
    qty: 1,
    productId: product.id,
    unitPricePaise: getUnitPricePaise(product, priceListId, false),
    taxRateBp: product.taxRateBp,
    priceIncludesTax: product.priceIncludesTax,
  };
}

/** A manager's credit for goods that no invoice covers, at rates of their choice. */
export function UninvoicedReturnForm({ customerId, resentPayload }) {
  const { t } = useTranslation();
  const customer = useRecord('customer', customerId);
  const products = useTable('product');
  const [initialEntries] = useState(() => mergeReturnLines(resentPayload?.lines ?? []));
  const [typedEntries, setTypedEntries] = useState(initialEntries);
  const [isChoosingProduct, setIsChoosingProduct] = useState(false);
  const entries = typedEntries.filter((entry) => products.getRecord(entry.productId));
  const lines = entries.flatMap(splitReturnEntry);
  const chooseProduct = () => setIsChoosingProduct(true);

  function addProduct(product) {
    setIsChoosingProduct(false);
    if (entries.some((entry) => entry.productId === product.id)) return;
    setTypedEntries([buildEntry(product, customer?.priceListId), ...entries]);
  }

  function renderRow(entry) {
    const { name, unit } = products.getRecord(entry.productId);
    const updateEntry = (changes) =>
      setTypedEntries(entries.map((other) => (other === entry ? { ...entry, ...changes } : other)));

    return (
      <ReturnEntryFields
        name={name}
        caption={describeTaxRate(t, entry)}
        unit={unit}
        entry={entry}
        onChange={updateEntry}
      >
        <AmountField
          key={entry.productId}
          label={t('returns.rate', { unit })}
          value={entry.unitPricePaise}
          errorMessage={!hasValidRate(entry) && t('validation.invalidAmount')}
          onChange={(unitPricePaise) => updateEntry({ unitPricePaise })}
        />
      </ReturnEntryFields>
    );
  }

  return (
    <ReturnFormFrame
      subtitle={joinDetails(customer?.name, t('returns.noBill'))}
      fields={{ customerId, lines }}
      totalPaise={calculateSaleTotals({ lines: lines.filter(hasValidRate) }).totalPaise}
      validationMessage={!lines.every(hasValidRate) && t('validation.checkFields')}
      isDirty={typedEntries !== initialEntries && lines.length > 0}
      resentPayload={resentPayload}
    >
      <RecordList
        records={entries}
        getKey={(entry) => entry.productId}
        renderRow={renderRow}
        header={
          entries.length > 0 && (
            <AppButton icon="plus" label={t('products.add')} onPress={chooseProduct} />
          )
        }
        empty={
          <EmptyState
            icon="keyboard-return"
            title={t('returns.noProducts')}
            message={t('returns.noProductsHint')}
            actionLabel={t('products.add')}
            onAction={chooseProduct}
          />
        }
      />
      {isChoosingProduct && (
        <RecordSelectSheet
          title={t('products.add')}
          records={products.listRecords()}
          getSubtitle={(product) =>
            joinDetails(product.sku, !product.active && t('common.inactive'))
          }
          onSelect={addProduct}
          onClose={() => setIsChoosingProduct(false)}
        />
      )}
    </ReturnFormFrame>
  );
}
