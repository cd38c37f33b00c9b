import { countItems, removeEmptyItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { summarizeOrderHistory } from '@pheri/domain/saleDrafts/summarizeOrderHistory.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../../components/RecordList.js';
import { ScanAction } from '../../components/ScanAction.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useActiveProducts } from '../../hooks/catalogHooks.js';
import { useRecordsBy } from '../../hooks/storeHooks.js';
import { describeBalance } from '../../locales/describeBalance.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { BillTermsAction } from './BillTermsAction.js';
import { DiscardDraftButton } from './DiscardDraftButton.js';
import { useDraftActions } from './draftHooks.js';
import { ItemTermsSheet } from './ItemTermsSheet.js';
import { NoProductsState } from './NoProductsState.js';
import { RepeatOrderButton } from './RepeatOrderButton.js';
import { SaleFilterChips } from './SaleFilterChips.js';
import { SaleProductRow } from './SaleProductRow.js';
import { SaleTotalBar } from './SaleTotalBar.js';
import { SaleTypeField } from './SaleTypeField.js';
import { useFilteredProducts } from './useFilteredProducts.js';
import { useSaleTerms } from './useSaleTerms.js';

function getInitialFilter(draft, usualProductIds) {
  if (countItems(draft) > 0) return 'added';
  return usualProductIds.length > 0 ? 'usual' : 'all';
}

/** Does not subscribe to quantities, so changing one renders only its row and the total bar. */
export function SaleEditor({ title, customer, onContinue }) {
  const { t } = useTranslation();
  const { getDraft, changeDraft } = useDraftActions();
  const { getOffer, getTerms } = useSaleTerms(customer);
  const activeProducts = useActiveProducts();
  const sales = useRecordsBy('sale', 'customerId', customer.id);
  const { lastSale, usualProductIds } = useMemo(() => summarizeOrderHistory(sales), [sales]);
  const [filter, setFilter] = useState(() => getInitialFilter(getDraft(), usualProductIds));
  const [query, setQuery] = useState('');
  const [editedOffer, setEditedOffer] = useState(null);
  const products = useFilteredProducts({ activeProducts, usualProductIds, filter, query });
  const isShowingAdded = !query && filter === 'added';

  function selectFilter(newFilter) {
    changeDraft({ items: removeEmptyItems(getDraft().items) });
    setQuery('');
    setFilter(newFilter);
  }

  const creditLimit =
    customer.creditLimitPaise > 0 &&
    t('sales.customer.limit', { amountPaise: customer.creditLimitPaise });
  // While searching, only the search field stays, which leaves room for rows above the keyboard.
  const header = (
    <>
      {!query && <SaleTypeField />}
      <SearchField
        placeholder={t('products.search')}
        value={query}
        onChange={setQuery}
        trailing={
          <ScanAction
            products={activeProducts}
            onSelect={({ name, sku }) => setQuery(`${name} ${sku}`)}
          />
        }
      />
      {!query && (
        <SaleFilterChips hasUsual={Boolean(lastSale)} value={filter} onChange={selectFilter} />
      )}
      {!query && lastSale && filter !== 'added' && (
        <RepeatOrderButton
          sale={lastSale}
          getOffer={getOffer}
          onRepeat={() => selectFilter('added')}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={title}
      subtitle={joinDetails(customer.name, describeBalance(t, customer), creditLimit)}
      actions={<BillTermsAction isCompact />}
    >
      <RecordList
        records={products}
        renderRow={(product) => (
          <SaleProductRow productId={product.id} getOffer={getOffer} onEdit={setEditedOffer} />
        )}
        header={header}
        footer={isShowingAdded && products.length > 0 && <DiscardDraftButton />}
        empty={
          <NoProductsState
            isCatalogEmpty={activeProducts.length === 0}
            isShowingAdded={isShowingAdded}
            onShowAll={() => selectFilter('all')}
          />
        }
      />
      <SaleTotalBar
        getTerms={getTerms}
        onReview={() => selectFilter('added')}
        onContinue={onContinue}
      />
      {editedOffer && <ItemTermsSheet offer={editedOffer} onClose={() => setEditedOffer(null)} />}
    </StackScreen>
  );
}
