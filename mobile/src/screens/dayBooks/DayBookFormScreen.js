import { createDayBookSchema } from '@pheri/domain/dayBooks/dayBookSchemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BoundField } from '../../components/form/BoundField.js';
import { DateField } from '../../components/form/DateField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useCurrentUser, useRecord, useRecords, useRecordsBy } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';
import { DeliveryRoutesField } from './DeliveryRoutesField.js';

/**
 * Creates a day book, with `params.date`, `routeId` and `employeeId` filled in, or reassigns one.
 * The user's own day book for today opens once saved, unless `params.returnsToCaller` is set.
 */
export default function DayBookFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const user = useCurrentUser();
  const today = useToday();
  const dayBook = useRecord('dayBook', params?.dayBookId);
  const routes = useRecords('route');
  const employees = useRecordsBy('user', 'active', true);
  const { form, buildIntent } = useRecordForm('dayBook', createDayBookSchema, dayBook, {
    date: params?.date ?? today,
    routeId: params?.routeId ?? null,
    employeeId: params?.employeeId ?? null,
    deliveryRouteIds: [],
  });
  const [date, routeId] = useWatch({ control: form.control, name: ['date', 'routeId'] });
  const sameDayBooks = useRecordsBy('dayBook', 'date', date);

  function chooseRoute(id) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    const { defaultEmployeeId } = routes.find((route) => route.id === id);
    const isDefaultActive = employees.some((employee) => employee.id === defaultEmployeeId);
    form.setValue('routeId', id, options);
    if (isDefaultActive && !form.getValues('employeeId')) {
      form.setValue('employeeId', defaultEmployeeId, options);
    }
  }

  function describeEmployee({ id, role }) {
    const existing = sameDayBooks.find(({ employeeId }) => employeeId === id);
    return existing
      ? t('dayBooks.form.alreadyOn', { routeName: existing.routeName })
      : t(`common.roles.${role}`);
  }

  async function saveDayBook(values) {
    await store.saveItem(buildIntent(values));
    const isOwnForToday = values.employeeId === user.id && values.date === today;
    if (!dayBook && isOwnForToday && !params?.returnsToCaller) {
      navigation.replace('DayBook', { dayBookId: values.id });
      return;
    }
    showToast(t('dayBooks.assign.done', { count: 1 }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={dayBook ? t('dayBooks.form.edit') : t('dayBooks.form.new')}
      subtitle={dayBook && t('format.dayDate', { value: dayBook.date })}
      form={form}
      submitLabel={t('dayBooks.form.submit')}
      onSubmit={saveDayBook}
    >
      {routes.length === 0 && (
        <Notice message={t('dayBooks.form.noRoutes')}>
          <AppButton
            mode="text"
            label={t('common.add')}
            onPress={() => navigation.navigate('RouteForm')}
          />
        </Notice>
      )}
      <FieldGroupCard icon="book-open-variant" title={t('dayBooks.form.assignment')}>
        {!params?.dayBookId && (
          <BoundField name="date" as={DateField} label={t('dayBooks.form.date')} />
        )}
        <BoundField
          name="routeId"
          as={RecordSelectField}
          label={t('customers.route')}
          records={routes}
          getSubtitle={(route) => route.area}
          onChange={chooseRoute}
        />
        <BoundField
          name="employeeId"
          as={RecordSelectField}
          label={t('dayBooks.form.employee')}
          records={employees}
          getSubtitle={describeEmployee}
        />
      </FieldGroupCard>
      {routes.length > 1 && (
        <FieldGroupCard
          icon="truck-delivery-outline"
          title={t('common.optional', { label: t('dayBooks.form.deliveryRound') })}
          description={t('dayBooks.form.deliveryRoundHint')}
        >
          <BoundField
            name="deliveryRouteIds"
            as={DeliveryRoutesField}
            routes={routes.filter((route) => route.id !== routeId)}
          />
        </FieldGroupCard>
      )}
    </FormScreen>
  );
}
