import { sortByName } from '@pheri/domain/common/lists.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../hooks/useSearch.js';
import { AppIcon } from './AppIcon.js';
import { BottomSheet } from './BottomSheet.js';
import { EmptyState } from './EmptyState.js';
import { ListRow } from './ListRow.js';
import { RecordList } from './RecordList.js';
import { SearchField } from './SearchField.js';

const getSearchText = ({ name, sku, phone }) => `${name} ${sku ?? ''} ${phone ?? ''}`;

/** A searchable sheet of named `records`. Calls `onSelect(record)`; the caller closes it. */
export function RecordSelectSheet({ title, records, selectedId, getSubtitle, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sortedRecords = useMemo(() => sortByName(records), [records]);
  const matches = useSearch(sortedRecords, getSearchText, query);

  function renderRow(record) {
    const isSelected = record.id === selectedId;
    return (
      <ListRow
        title={record.name}
        subtitle={getSubtitle?.(record)}
        trailing={
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            tone={isSelected ? 'brand' : 'muted'}
          />
        }
        onPress={() => onSelect(record)}
      />
    );
  }

  return (
    <BottomSheet isFullHeight title={title} onClose={onClose}>
      <RecordList
        records={matches}
        renderRow={renderRow}
        header={<SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />}
        empty={
          <EmptyState
            icon="magnify"
            title={query ? t('common.noMatches') : t('common.nothingToChoose')}
          />
        }
      />
    </BottomSheet>
  );
}
