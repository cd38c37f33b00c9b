import { sortBy } from '@pheri/domain/common/lists.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { RecordList } from '../../components/RecordList.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCurrentUser, useRecordsBy, useTable } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';

function OpenDayBookList({ newDayBookParams, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userTable = useTable('user');
  const dayBooks = useRecordsBy('dayBook', 'date', useToday());
  const openDayBooks = dayBooks.filter((dayBook) => dayBook.status !== 'closed');

  return (
    <RecordList
      records={sortBy(openDayBooks, (dayBook) => dayBook.routeName)}
      renderRow={(dayBook) => (
        <ListRow
          icon="book-open-outline"
          title={dayBook.routeName}
          subtitle={userTable.getRecord(dayBook.employeeId)?.name}
          onPress={() => onSelect(dayBook.id)}
        />
      )}
      empty={
        <EmptyState
          icon="book-open-outline"
          title={t('sales.dayBook.noneOpen')}
          message={t('sales.dayBook.noneOpenHint')}
        />
      }
      footer={
        <AppButton
          icon="plus"
          label={t('dayBooks.form.new')}
          onPress={() => navigation.navigate('DayBookForm', newDayBookParams)}
        />
      }
    />
  );
}

/** Lets a manager choose one of today's day books, and tells staff why they cannot sell. */
export function DayBookChooser({ title, routeId, isClosed, onSelect }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (canManage(user)) {
    return (
      <StackScreen title={title} subtitle={t('sales.dayBook.choose')}>
        <OpenDayBookList
          newDayBookParams={{ routeId, employeeId: user.id, returnsToCaller: true }}
          onSelect={onSelect}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="book-lock-outline"
        title={isClosed ? t('sales.dayBook.closed') : t('dayBooks.noneAssigned')}
        message={t('sales.dayBook.askManager')}
      />
    </StackScreen>
  );
}
