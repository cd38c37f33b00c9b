import { planDayBooks } from '@pheri/domain/dayBooks/planDayBooks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { DateField } from '../../components/form/DateField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useRecords, useRecordsBy, useTable } from '../../hooks/storeHooks.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useToday } from '../../hooks/useToday.js';

function AssignedDayBooks({ dayBooks }) {
  const { t } = useTranslation();
  const userTable = useTable('user');
  if (dayBooks.length === 0) return null;
  return (
    <FieldGroupCard icon="check" title={t('dayBooks.assign.existing')}>
      {dayBooks.map(({ id, routeName, employeeId }) => (
        <SummaryLine key={id} label={routeName} value={userTable.getRecord(employeeId)?.name} />
      ))}
    </FieldGroupCard>
  );
}

/** Assigns a day book for each route that is visited on one day. */
export default function AssignDayScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { createId } = useServices();
  const today = useToday();
  const [date, setDate] = useState(params?.date > today ? params.date : today);
  const [choices, setChoices] = useState({});
  const routes = useRecords('route');
  const users = useRecords('user');
  const dayBooks = useRecordsBy('dayBook', 'date', date);
  const runUnguarded = useDiscardGuard(Object.keys(choices).length > 0);

  const { assignments, freeEmployees } = planDayBooks({ date, routes, users, dayBooks, choices });
  const filledAssignments = assignments.filter(({ employeeId }) => employeeId);
  const findRouteOf = (id) => filledAssignments.find(({ employeeId }) => employeeId === id)?.route;

  /** An employee has one day book a day, so choosing them takes them off their other route. */
  function chooseEmployee(route, employeeId) {
    const previousRoute = findRouteOf(employeeId);
    setChoices({
      ...choices,
      ...(previousRoute && { [previousRoute.id]: null }),
      [route.id]: employeeId,
    });
  }

  async function saveDayBooks() {
    const intents = filledAssignments.map(({ route, employeeId }) => ({
      entity: 'dayBook',
      op: 'create',
      payload: { id: createId(), date, routeId: route.id, employeeId },
    }));
    await store.saveItems(intents);
    showToast(t('dayBooks.assign.done', { count: intents.length }));
    navigation.goBack();
  }

  return (
    <StackScreen title={t('dayBooks.assign.title')}>
      <ScrollBody>
        <DateField
          label={t('dayBooks.form.date')}
          value={date}
          minimumDate={today}
          onChange={setDate}
        />
        {assignments.length === 0 ? (
          <EmptyState
            icon="calendar-check-outline"
            title={t('dayBooks.assign.empty', { date })}
            message={t('dayBooks.assign.emptyHint')}
            actionLabel={t('dayBooks.form.new')}
            onAction={() => navigation.navigate('DayBookForm', { date })}
          />
        ) : (
          <FieldGroupCard
            icon="map-marker-path"
            title={t('dayBooks.assign.routes', { date })}
            description={t('dayBooks.assign.routesHint')}
          >
            {assignments.map(({ route, employeeId }) => (
              <RecordSelectField
                key={route.id}
                isClearable
                label={route.name}
                placeholder={t('dayBooks.assign.nobody')}
                records={freeEmployees}
                getSubtitle={({ id, role }) => findRouteOf(id)?.name ?? t(`common.roles.${role}`)}
                value={employeeId}
                onChange={(id) => chooseEmployee(route, id)}
              />
            ))}
          </FieldGroupCard>
        )}
        <AssignedDayBooks dayBooks={dayBooks} />
      </ScrollBody>
      {assignments.length > 0 && (
        <ActionBar>
          <AppButton
            fills
            mode="filled"
            icon="check"
            label={t('dayBooks.assign.submit', { count: filledAssignments.length })}
            disabled={filledAssignments.length === 0}
            onPress={() => runUnguarded(saveDayBooks)}
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
