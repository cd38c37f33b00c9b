import { sortBy } from '@pheri/domain/common/lists.js';
import { canAddEntries } from '@pheri/domain/dayBooks/dayBookAccess.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { RecordList } from '../../components/RecordList.js';
import { useCurrentUser, useRecords, useTable } from '../../hooks/storeHooks.js';

/** Chooses the day book for an entry whose own is gone. Those of its author come first. */
export function DayBookSheet({ authorId, onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const users = useTable('user');
  const dayBooks = useRecords('dayBook');

  const candidates = useMemo(() => {
    const writable = dayBooks.filter((dayBook) => canAddEntries(user, dayBook));
    const newestFirst = sortBy(writable, (dayBook) => dayBook.date).reverse();
    return [
      ...newestFirst.filter((dayBook) => dayBook.employeeId === authorId),
      ...newestFirst.filter((dayBook) => dayBook.employeeId !== authorId),
    ];
  }, [dayBooks, user, authorId]);

  function openDayBookForm() {
    onClose();
    navigation.navigate('DayBookForm', { returnsToCaller: true });
  }

  const renderRow = (dayBook) => (
    <ListRow
      icon="book-open-variant"
      title={dayBook.routeName}
      subtitle={users.getRecord(dayBook.employeeId)?.name}
      value={t('format.dayDate', { value: dayBook.date })}
      onPress={() => {
        onSelect(dayBook);
      }}
    />
  );

  return (
    <BottomSheet isFullHeight title={t('review.actions.chooseDayBook')} onClose={onClose}>
      <RecordList
        records={candidates}
        renderRow={renderRow}
        empty={<EmptyState icon="book-open-variant" title={t('review.noOpenDayBook')} />}
        footer={<AppButton icon="plus" label={t('dayBooks.form.new')} onPress={openDayBookForm} />}
      />
    </BottomSheet>
  );
}
