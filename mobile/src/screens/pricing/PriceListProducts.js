import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import { getListPrice } from '@pheri/domain/pricing/listPrices.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { useActiveProducts, useProductSearch } from '../../hooks/catalogHooks.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { describePrice } from '../../locales/pricingTexts.js';
import { ListPriceSheet } from './ListPriceSheet.js';

function ListPriceRow({ product, priceListId, onPress }) {
  const { t } = useTranslation();
  const hasListPrice = getListPrice(product.listPrices, priceListId).pricePaise !== null;
  const casePricePaise = getUnitPricePaise(product, priceListId, true);

  return (
    <ListRow
      title={product.name}
      subtitle={
        hasListPrice
          ? t('pricing.lists.standardValue', { price: describePrice(t, product.pricePaise) })
          : t('pricing.lists.usesStandard')
      }
      value={describePrice(t, getUnitPricePaise(product, priceListId, false))}
      valueTone={hasListPrice ? 'text' : 'muted'}
      trailing={
        <PendingBadge recordId={product.id}>
          {casePricePaise !== null && (
            <AppText variant="caption" tone="muted">
              {t('pricing.perCase', { casePricePaise })}
            </AppText>
          )}
        </PendingBadge>
      }
      onPress={onPress}
    />
  );
}

export function PriceListProducts({ priceListId, header }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [editedId, setEditedId] = useState(null);
  const editedProduct = useRecord('product', editedId);
  const matches = useProductSearch(useActiveProducts(), query);

  return (
    <>
      <RecordList
        records={matches}
        renderRow={(product) => (
          <ListPriceRow
            product={product}
            priceListId={priceListId}
            onPress={() => setEditedId(product.id)}
          />
        )}
        header={
          <>
            {header}
            <SearchField placeholder={t('products.search')} value={query} onChange={setQuery} />
          </>
        }
        empty={
          <EmptyState icon="magnify" title={query ? t('common.noMatches') : t('products.none')} />
        }
      />
      {editedProduct && (
        <ListPriceSheet
          product={editedProduct}
          priceListId={priceListId}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
