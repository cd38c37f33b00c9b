import { createRouteSchema } from '@pheri/domain/routes/routeSchemas.js';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { WeekdaysField } from './WeekdaysField.js';

const NEW_ROUTE = { name: '', area: '', defaultEmployeeId: null, visitWeekdays: [] };

export default function RouteFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const route = useRecord('route', params?.routeId);
  const employees = useRecordsBy('user', 'active', true);
  const { form, buildIntent } = useRecordForm('route', createRouteSchema, route, NEW_ROUTE);

  async function saveRoute(values) {
    await store.saveItem(buildIntent(values));
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={route ? t('routes.edit') : t('routes.new')} form={form} onSubmit={saveRoute}>
      <FieldGroupCard icon="map-marker-path" title={t('routes.details')}>
        <BoundField name="name" label={t('routes.name')} autoCapitalize="words" />
        <BoundField name="area" label={t('routes.area')} autoCapitalize="words" />
        <BoundField
          name="defaultEmployeeId"
          as={RecordSelectField}
          label={t('routes.defaultEmployee')}
          records={employees}
          isClearable
        />
        <BoundField
          name="visitWeekdays"
          as={WeekdaysField}
          label={t('routes.visitDays')}
          hint={t('routes.visitDaysHint')}
        />
      </FieldGroupCard>
    </FormScreen>
  );
}
