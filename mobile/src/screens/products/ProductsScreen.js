import { filterProducts } from '@pheri/domain/products/filterProducts.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { RecordList } from '../../components/RecordList.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScanAction } from '../../components/ScanAction.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { SearchField } from '../../components/SearchField.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useProductSearch, useRunningSchemes } from '../../hooks/catalogHooks.js';
import { useCurrentUser, useRecordsBy, useSortedRecords } from '../../hooks/storeHooks.js';
import { CatalogShortcuts } from './CatalogShortcuts.js';
import { ProductFilterChips } from './ProductFilterChips.js';
import { ProductRow } from './ProductRow.js';

function CatalogActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const actions = [
    {
      icon: 'percent-outline',
      label: t('pricing.change.title'),
      onPress: () => navigate('PriceChange'),
    },
    {
      icon: 'file-import-outline',
      label: t('products.import'),
      onPress: () => navigate('Import', { kind: 'products' }),
    },
  ];
  return (
    <>
      <IconAction
        icon="plus"
        tone="onBrand"
        label={t('products.add')}
        onPress={() => navigate('ProductForm')}
      />
      <OverflowMenu tone="onBrand" actions={actions} />
    </>
  );
}

function EmptyCatalog({ canEdit }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!canEdit) {
    return (
      <EmptyState
        icon="package-variant"
        title={t('products.none')}
        message={t('products.noneHint')}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="package-variant"
        title={t('products.empty')}
        message={t('products.emptyHint')}
        actionLabel={t('products.add')}
        onAction={() => navigate('ProductForm')}
      />
      <RowGroup>
        <ListRow
          icon="file-import-outline"
          title={t('products.import')}
          subtitle={t('products.importHint')}
          onPress={() => navigate('Import', { kind: 'products' })}
        />
      </RowGroup>
    </>
  );
}

function ProductList({ products, filter, canEdit }) {
  const { t } = useTranslation();
  const { navigate, setParams } = useNavigation();
  const [query, setQuery] = useState('');
  const schemesByProductId = useRunningSchemes();
  const filteredProducts = useMemo(
    () => filterProducts(products, filter, schemesByProductId),
    [products, filter, schemesByProductId],
  );
  const matches = useProductSearch(filteredProducts, query);

  const scanAction = (
    <ScanAction
      products={products}
      onSelect={(product) => navigate('ProductView', { productId: product.id })}
      onCreate={canEdit ? (barcode) => navigate('ProductForm', { barcode }) : undefined}
    />
  );

  return (
    <RecordList
      records={matches}
      renderRow={(product) => (
        <ProductRow product={product} schemes={schemesByProductId.get(product.id)} />
      )}
      header={
        <>
          {canEdit && !query && <CatalogShortcuts />}
          <SearchField
            placeholder={t('products.search')}
            value={query}
            onChange={setQuery}
            trailing={scanAction}
          />
          <ProductFilterChips
            products={products}
            schemesByProductId={schemesByProductId}
            value={filter}
            onChange={(newFilter) => setParams({ filter: newFilter })}
          />
        </>
      }
      empty={
        <EmptyState
          icon="magnify"
          title={t('common.noMatches')}
          actionLabel={t('products.clearFilter')}
          onAction={filter === 'all' ? undefined : () => setParams({ filter: 'all' })}
        />
      }
    />
  );
}

export default function ProductsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const canEdit = canManage(useCurrentUser());
  const products = useSortedRecords('product');
  const activeCount = useRecordsBy('product', 'active', true).length;

  return (
    <TabScreen
      title={t('common.tabs.Products')}
      subtitle={t('products.count', { count: activeCount })}
      actions={canEdit && <CatalogActions />}
    >
      {products.length === 0 ? (
        <SyncingScrollBody>
          <EmptyCatalog canEdit={canEdit} />
        </SyncingScrollBody>
      ) : (
        <ProductList products={products} filter={params?.filter ?? 'all'} canEdit={canEdit} />
      )}
    </TabScreen>
  );
}
