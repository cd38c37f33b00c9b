import { filterProducts } from '@pheri/domain/products/filterProducts.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { RecordList } from '../../components/RecordList.js';
import { ScanAction } from '../../components/ScanAction.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useProductSearch } from '../../hooks/catalogHooks.js';
import { useRecordOptions, useSortedRecords } from '../../hooks/storeHooks.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { ReceiptConfirmationSheet, receiptNoteSchema } from './ReceiptConfirmationSheet.js';
import { ReceiptRow } from './ReceiptRow.js';
import { useReceiptLines } from './useReceiptLines.js';

function ReceiptProductList({ receipt, onCreateProduct }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const products = useSortedRecords('product');
  const filteredProducts = useMemo(() => filterProducts(products, filter), [products, filter]);
  const matches = useProductSearch(
    filter === 'added' ? receipt.addedProducts : filteredProducts,
    query,
  );
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    { value: 'added', label: t('stock.receipt.added', { count: receipt.addedProducts.length }) },
    { value: 'lowStock', label: t('stock.low') },
    ...useRecordOptions('category'),
  ];

  function handleScan(product) {
    receipt.addProduct(product);
    setFilter('added');
  }

  function handleQueryChange(newQuery) {
    setQuery(newQuery);
    if (filter === 'added') setFilter('all');
  }

  const renderRow = (product) => (
    <ReceiptRow
      product={product}
      quantity={receipt.quantities.get(product.id)}
      onAdd={() => receipt.addProduct(product)}
      onChange={(quantity) => receipt.setQuantity(product.id, quantity)}
      onRemove={() => receipt.removeProduct(product.id)}
    />
  );

  return (
    <RecordList
      records={matches}
      renderRow={renderRow}
      header={
        <>
          <SearchField
            placeholder={t('products.search')}
            value={query}
            onChange={handleQueryChange}
            trailing={
              <ScanAction products={products} onSelect={handleScan} onCreate={onCreateProduct} />
            }
          />
          <ChoiceChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
      empty={
        <EmptyState
          icon="truck-outline"
          title={t('stock.receipt.empty')}
          message={t('stock.receipt.emptyHint')}
        />
      }
    />
  );
}

export default function StockReceiptScreen({ navigation }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const id = useNewId();
  const receipt = useReceiptLines();
  const { lines } = receipt;
  const noteForm = useSchemaForm(receiptNoteSchema, { note: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const runUnguarded = useDiscardGuard(lines.length > 0);
  const createProduct = (barcode) => navigation.navigate('ProductForm', { barcode });

  async function saveReceipt({ note }) {
    await store.saveItem({ entity: 'stockReceipt', op: 'create', payload: { id, note, lines } });
    setIsConfirming(false);
    showToast(t('stock.updated'));
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t('stock.receipt.title')}
      subtitle={t('stock.receipt.subtitle')}
      actions={
        <IconAction icon="package-variant-plus" label={t('products.new')} onPress={createProduct} />
      }
    >
      <ReceiptProductList receipt={receipt} onCreateProduct={createProduct} />
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          icon="arrow-right"
          label={t('stock.receipt.review', { count: lines.length })}
          disabled={lines.length === 0}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      {isConfirming && (
        <ReceiptConfirmationSheet
          lines={lines}
          form={noteForm}
          onSubmit={(values) => runUnguarded(() => saveReceipt(values))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
