import { sortBy } from '@pheri/domain/common/lists.js';
import { isLeftOpen } from '@pheri/domain/dayBooks/dayBookCash.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, useRecordsBy } from '../hooks/storeHooks.js';
import { useToday } from '../hooks/useToday.js';
import { ListRow } from './ListRow.js';
import { Panel } from './Panel.js';

/** Leads to the oldest day book that the user has left open, if there is one. */
export function LeftOpenNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dayBooks = useRecordsBy('dayBook', 'employeeId', useCurrentUser().id);
  const oldest = sortBy(dayBooks, (dayBook) => dayBook.date).find((dayBook) =>
    isLeftOpen(dayBook, today),
  );
  if (!oldest) return null;

  return (
    <Panel isFlush>
      <ListRow
        icon="book-clock-outline"
        iconTone="warning"
        title={t('dayBooks.stillOpen', { date: oldest.date })}
        subtitle={t('dayBooks.stillOpenHint', { routeName: oldest.routeName })}
        onPress={() => navigation.navigate('DayBook', { dayBookId: oldest.id })}
      />
    </Panel>
  );
}
