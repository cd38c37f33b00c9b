import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useRecords, useRecordsBy } from '../../hooks/storeHooks.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useToday } from '../../hooks/useToday.js';
import { listAttentionItems } from './listAttentionItems.js';

export function AttentionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reviewEntries = useReviewEntries();
  const dayBooks = useRecords('dayBook');
  const products = useRecords('product');
  const orders = useRecordsBy('sale', 'status', 'confirmed');
  const items = useMemo(
    () => listAttentionItems(t, { reviewEntries, dayBooks, products, orders, today }),
    [t, reviewEntries, dayBooks, products, orders, today],
  );

  return (
    <RowGroup>
      {items.map(({ destination, ...rowProps }) => (
        <ListRow
          key={rowProps.icon}
          {...rowProps}
          onPress={() => navigation.navigate(...destination)}
        />
      ))}
    </RowGroup>
  );
}
