import { filterProducts } from '@pheri/domain/products/filterProducts.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { useRecordOptions } from '../../hooks/storeHooks.js';

const STATE_FILTERS = ['lowStock', 'scheme', 'noPrice', 'inactive'];

/** Offers each state that some product is in, and then the categories. */
export function ProductFilterChips({ products, schemesByProductId, value, onChange }) {
  const { t } = useTranslation();
  const categoryOptions = useRecordOptions('category');
  const filterCounts = useMemo(
    () =>
      STATE_FILTERS.map((filter) => ({
        filter,
        count: filterProducts(products, filter, schemesByProductId).length,
      })),
    [products, schemesByProductId],
  );
  const stateOptions = filterCounts
    .filter(({ filter, count }) => count > 0 || filter === value)
    .map(({ filter, count }) => ({
      value: filter,
      label: t(`products.filters.${filter}`, { count }),
    }));

  return (
    <ChoiceChips
      options={[{ value: 'all', label: t('common.all') }, ...stateOptions, ...categoryOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
