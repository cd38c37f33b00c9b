import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { ScrollBody, SyncingScrollBody } from '../../components/ScrollBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { ClosingCard } from './ClosingCard.js';
import { DayBookTotals } from './DayBookTotals.js';
import { EntryList } from './EntryList.js';
import { StopList } from './StopList.js';

function DayBookSections({ details }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { dayBook, stops, nextStop, entryRows, isComplete, query, expectedCashPaise } = details;
  const isClosed = dayBook.status === 'closed';
  const [section, setSection] = useState(isClosed ? 'summary' : 'customers');
  const [stopFilter, setStopFilter] = useState('all');

  const options = [
    { value: 'customers', label: t('customers.title') },
    {
      value: 'entries',
      label: isComplete
        ? t('dayBooks.entryCount', { entryCount: entryRows.length })
        : t('dayBooks.entries'),
    },
    (isClosed || canManage(user)) && { value: 'summary', label: t('dayBooks.summary') },
  ].filter(Boolean);
  const sectionControl = (
    <SegmentedControl options={options} value={section} onChange={setSection} />
  );
  const closeButton = !isClosed && (
    <AppButton
      mode={stops.length > 0 && !nextStop ? 'filled' : 'outlined'}
      icon="lock-outline"
      label={t('dayBooks.close.title')}
      onPress={() => navigation.navigate('CloseDayBook', { dayBookId: dayBook.id })}
    />
  );

  if (section === 'summary') {
    return (
      <SyncingScrollBody>
        {sectionControl}
        <DayBookTotals details={details} />
        {isClosed && <ClosingCard dayBook={dayBook} expectedCashPaise={expectedCashPaise} />}
        {closeButton}
      </SyncingScrollBody>
    );
  }
  if (!isComplete) {
    return (
      <ScrollBody>
        {sectionControl}
        <RemoteStatus query={query} />
      </ScrollBody>
    );
  }

  const header = (
    <>
      {sectionControl}
      {isClosed && <Notice icon="lock-outline" message={t('dayBooks.closedNotice')} />}
    </>
  );
  if (section === 'entries') {
    return <EntryList rows={entryRows} header={header} footer={closeButton} />;
  }
  // After a visit, the key clears the search and brings the next stop into view.
  return (
    <StopList
      key={nextStop?.id}
      filter={stopFilter}
      onChangeFilter={setStopFilter}
      dayBook={dayBook}
      stops={stops}
      nextStop={nextStop}
      header={header}
      footer={closeButton}
    />
  );
}

/** A day book's customers, entries and summary. `details` comes from `useDayBookDetails`. */
export function DayBookBody({ details }) {
  const { id, closedAt } = details.dayBook;
  // The key resets the chosen section when the day book closes or reopens.
  return <DayBookSections key={`${id} ${Boolean(closedAt)}`} details={details} />;
}
