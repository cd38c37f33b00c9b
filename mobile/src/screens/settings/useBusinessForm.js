import { updateBusinessSchema } from '@pheri/domain/business/businessSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';

/**
 * Returns a `form` over the business's `fieldNames`, and `saveBusiness(values)`, which saves the
 * changed ones and leaves the screen.
 */
export function useBusinessForm(fieldNames, schema = updateBusinessSchema) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const emptyValues = Object.fromEntries(fieldNames.map((name) => [name, null]));
  const { form, buildIntent } = useRecordForm('business', schema, useBusiness(), emptyValues);

  async function saveBusiness(values) {
    await store.saveItem(buildIntent(values));
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return { form, saveBusiness };
}
