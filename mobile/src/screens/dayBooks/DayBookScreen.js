import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { DayBookBody } from './DayBookBody.js';
import { DayBookLoader } from './DayBookLoader.js';
import { DayBookMenu } from './DayBookMenu.js';
import { describeProgress } from './stopTexts.js';
import { useDayBookDetails } from './useDayBookDetails.js';

function LoadedDayBook({ dayBook }) {
  const { t } = useTranslation();
  const details = useDayBookDetails(dayBook);
  const employee = useRecord('user', dayBook.employeeId);

  return (
    <StackScreen
      title={dayBook.routeName}
      subtitle={joinDetails(
        employee?.name,
        t('format.dayDate', { value: dayBook.date }),
        describeProgress(t, details),
      )}
      actions={
        <DayBookMenu
          dayBook={dayBook}
          isEmpty={details.isComplete && details.entryRows.length === 0}
        />
      }
    >
      <DayBookBody details={details} />
    </StackScreen>
  );
}

export default function DayBookScreen({ route: { params } }) {
  return <DayBookLoader dayBookId={params.dayBookId} as={LoadedDayBook} />;
}
