import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { NameSheet } from '../../components/NameSheet.js';
import { RecordList } from '../../components/RecordList.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StackScreen } from '../../components/StackScreen.js';
import { usePendingEntry, useRecordsBy, useSortedRecords } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';

function PriceListRow({ priceList, onPress }) {
  const { t } = useTranslation();
  const count = useRecordsBy('customer', 'priceListId', priceList.id).length;
  const pendingEntry = usePendingEntry(priceList.id);
  return (
    <ListRow
      icon="tag-outline"
      title={priceList.name}
      subtitle={joinDetails(t('common.shops', { count }), pendingEntry && t('sync.waiting'))}
      onPress={onPress}
    />
  );
}

export default function PriceListsScreen({ navigation }) {
  const { t } = useTranslation();
  const priceLists = useSortedRecords('priceList');
  const [isAdding, setIsAdding] = useState(false);
  const openPriceList = (priceListId) => navigation.navigate('PriceListView', { priceListId });

  return (
    <StackScreen
      title={t('pricing.lists.title')}
      actions={
        <IconAction icon="plus" label={t('pricing.lists.new')} onPress={() => setIsAdding(true)} />
      }
    >
      <RecordList
        records={priceLists}
        renderRow={(priceList) => (
          <PriceListRow priceList={priceList} onPress={() => openPriceList(priceList.id)} />
        )}
        empty={
          <EmptyState
            icon="tag-multiple-outline"
            title={t('pricing.lists.empty')}
            message={t('pricing.lists.emptyHint')}
            actionLabel={t('pricing.lists.new')}
            onAction={() => setIsAdding(true)}
          />
        }
        footer={
          <RowGroup>
            <ListRow
              icon="percent-outline"
              title={t('pricing.change.title')}
              subtitle={t('pricing.change.hint')}
              onPress={() => navigation.navigate('PriceChange')}
            />
          </RowGroup>
        }
      />
      {isAdding && (
        <NameSheet
          entity="priceList"
          title={t('pricing.lists.new')}
          onSaved={openPriceList}
          onClose={() => setIsAdding(false)}
        />
      )}
    </StackScreen>
  );
}
