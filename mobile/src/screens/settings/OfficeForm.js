import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { LocationField } from '../../components/form/LocationField.js';
import { IntegerField } from '../../components/form/NumberFields.js';
import { useBusinessForm } from './useBusinessForm.js';

const FIELD_NAMES = ['officeLat', 'officeLng', 'attendanceRadiusM'];

export function OfficeForm() {
  const { t } = useTranslation();
  const { form, saveBusiness } = useBusinessForm(FIELD_NAMES);

  return (
    <FormScreen title={t('settings.office.title')} form={form} onSubmit={saveBusiness}>
      <FieldGroupCard
        icon="map-marker-outline"
        title={t('settings.office.position')}
        description={t('settings.office.hint')}
      >
        <LocationField latName="officeLat" lngName="officeLng" />
      </FieldGroupCard>
      <FieldGroupCard icon="map-marker-radius-outline" title={t('attendance.title')}>
        <BoundField
          name="attendanceRadiusM"
          as={IntegerField}
          label={t('settings.office.radius')}
          hint={t('settings.office.radiusHint')}
          suffix={t('settings.office.metres')}
        />
      </FieldGroupCard>
    </FormScreen>
  );
}
