import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { LeftOpenNotice } from '../../components/LeftOpenNotice.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useEntryDayBook } from '../../hooks/useEntryDayBook.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { DayBookBody } from './DayBookBody.js';
import { DayBookFilterAction } from './DayBookFilterAction.js';
import { DayBookList } from './DayBookList.js';
import { DayBookMenu } from './DayBookMenu.js';
import { describeProgress } from './stopTexts.js';
import { useDayBookDetails } from './useDayBookDetails.js';
import { useDayBookFilters } from './useDayBookFilters.js';

function OwnDayBook({ dayBook }) {
  const { t } = useTranslation();
  const details = useDayBookDetails(dayBook);
  return (
    <TabScreen
      title={dayBook.routeName}
      subtitle={joinDetails(
        t('format.dayDate', { value: dayBook.date }),
        describeProgress(t, details),
      )}
      actions={<DayBookMenu isOnTab dayBook={dayBook} />}
    >
      <DayBookBody details={details} />
    </TabScreen>
  );
}

function NoDayBook() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <TabScreen
      title={t('common.tabs.DayBookTab')}
      subtitle={t('format.dayDate', { value: today })}
      actions={<DayBookMenu isOnTab />}
    >
      <SyncingScrollBody>
        <LeftOpenNotice />
        <EmptyState
          icon="book-open-variant"
          title={t('dayBooks.noneAssigned')}
          message={t('dayBooks.noneAssignedHint')}
          actionLabel={t('customers.title')}
          onAction={() => navigation.navigate('Customers')}
        />
      </SyncingScrollBody>
    </TabScreen>
  );
}

function TeamDayBooks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useDayBookFilters({ preset: 'today' });
  const { date } = filters;

  const actions = (
    <>
      <DayBookFilterAction filters={filters} tone="onBrand" />
      <IconAction
        icon="plus"
        tone="onBrand"
        label={t('dayBooks.form.new')}
        onPress={() => navigation.navigate('DayBookForm', { date })}
      />
      <DayBookMenu isOnTab />
    </>
  );
  const shortcuts = (
    <Row align="stretch">
      <AppButton
        fills
        icon="store-outline"
        label={t('customers.title')}
        onPress={() => navigation.navigate('Customers')}
      />
      <AppButton
        fills
        icon="calendar-check-outline"
        label={t('dayBooks.assign.title')}
        onPress={() => navigation.navigate('AssignDay', { date })}
      />
    </Row>
  );

  return (
    <TabScreen title={t('dayBooks.title')} subtitle={filters.description} actions={actions}>
      <DayBookList filters={filters} header={shortcuts} />
    </TabScreen>
  );
}

export default function DayBookTabScreen() {
  const user = useCurrentUser();
  const dayBook = useEntryDayBook();
  if (canManage(user)) return <TeamDayBooks />;
  return dayBook ? <OwnDayBook dayBook={dayBook} /> : <NoDayBook />;
}
