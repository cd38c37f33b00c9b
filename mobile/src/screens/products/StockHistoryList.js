import { mergeStockMoves } from '@pheri/domain/stock/mergeStockMoves.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { useRecordHistory } from '../../hooks/remoteHooks.js';
import { useRecordsBy } from '../../hooks/storeHooks.js';
import { StockMoveRow } from './StockMoveRow.js';

/** A product's stock moves below `header`: this phone's unsent moves, then the server's. */
export function StockHistoryList({ product, header }) {
  const { t } = useTranslation();
  const localMoves = useRecordsBy('stockMove', 'productId', product.id);
  const { records: serverMoves, query } = useRecordHistory('stockMove', { productId: product.id });
  const moves = useMemo(() => mergeStockMoves(localMoves, serverMoves), [localMoves, serverMoves]);

  return (
    <RecordList
      records={moves}
      renderRow={(move) => <StockMoveRow product={product} move={move} />}
      onRefresh={query.refetch}
      header={
        <>
          {header}
          <AppText variant="title" role="heading">
            {t('stock.history')}
          </AppText>
        </>
      }
      empty={query.isSuccess ? <AppText tone="muted">{t('stock.noHistory')}</AppText> : null}
      footer={<OlderRecordsFooter query={query} />}
    />
  );
}
