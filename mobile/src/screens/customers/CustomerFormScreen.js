import { createCustomerSchema } from '@pheri/domain/customers/customerSchemas.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { BoundField } from '../../components/form/BoundField.js';
import { DateField } from '../../components/form/DateField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { GstFields } from '../../components/form/GstFields.js';
import { LocationField } from '../../components/form/LocationField.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useCurrentUser, useRecord, useRecords } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useSaveWithApproval } from '../../hooks/useSaveWithApproval.js';
import { useToday } from '../../hooks/useToday.js';
import { OpeningBalanceField } from './OpeningBalanceField.js';

const NEW_CUSTOMER = {
  name: '',
  phone: null,
  address: null,
  creditLimitPaise: 0,
  gstin: null,
  stateCode: null,
  lat: null,
  lng: null,
};

function ManagerFields() {
  const { t } = useTranslation();
  const today = useToday();
  const priceLists = useRecords('priceList');

  return (
    <>
      {priceLists.length > 0 && (
        <BoundField
          name="priceListId"
          as={RecordSelectField}
          label={t('pricing.lists.priceList')}
          placeholder={t('customers.standardPrices')}
          records={priceLists}
          isClearable
        />
      )}
      <BoundField name="openingBalancePaise" as={OpeningBalanceField}>
        <BoundField
          name="openingBalanceDate"
          as={DateField}
          label={t('customers.openingDate')}
          maximumDate={today}
        />
      </BoundField>
    </>
  );
}

export default function CustomerFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = canManage(useCurrentUser());
  const saveWithApproval = useSaveWithApproval();
  const customer = useRecord('customer', params?.customerId);
  const routes = useRecords('route');
  const onlyRouteId = routes.length === 1 ? routes[0].id : null;
  const { form, buildIntent } = useRecordForm('customer', createCustomerSchema, customer, {
    ...NEW_CUSTOMER,
    routeId: params?.routeId ?? onlyRouteId,
    ...(isManager && { priceListId: null, openingBalancePaise: 0, openingBalanceDate: today }),
  });

  // The first route can be added while this form is open.
  useEffect(() => {
    if (onlyRouteId && !form.getValues('routeId')) {
      form.setValue('routeId', onlyRouteId, { shouldValidate: true });
    }
  }, [form, onlyRouteId]);

  async function saveCustomer(values) {
    const outcome = await saveWithApproval([buildIntent(values)]);
    if (outcome === 'saved') showToast(t('common.saved'));
    if (outcome !== 'declined') navigation.goBack();
  }

  return (
    <FormScreen
      title={customer ? t('customers.edit') : t('customers.new')}
      form={form}
      onSubmit={saveCustomer}
    >
      <FieldGroupCard icon="store-outline" title={t('customers.shop')}>
        <BoundField name="name" label={t('customers.name')} autoCapitalize="words" />
        <BoundField
          name="routeId"
          as={RecordSelectField}
          label={t('customers.route')}
          records={routes}
        />
        {routes.length === 0 && isManager && (
          <Notice message={t('customers.needsRoute')}>
            <AppButton
              mode="text"
              label={t('routes.add')}
              onPress={() => navigation.navigate('RouteForm')}
            />
          </Notice>
        )}
        <BoundField
          name="phone"
          label={t('common.optional', { label: t('customers.phone') })}
          keyboardType="phone-pad"
        />
        <BoundField
          name="address"
          label={t('common.optional', { label: t('customers.address') })}
          multiline
        />
      </FieldGroupCard>
      <FieldGroupCard icon="wallet-outline" title={t('customers.account')}>
        <BoundField
          name="creditLimitPaise"
          as={AmountField}
          emptyValue={0}
          label={t('customers.creditLimit')}
          placeholder={t('customers.noLimit')}
        />
        {isManager && <ManagerFields />}
      </FieldGroupCard>
      <FieldGroupCard icon="percent-outline" title={t('customers.gst')}>
        <GstFields />
      </FieldGroupCard>
      <FieldGroupCard
        icon="map-marker-outline"
        title={t('customers.location')}
        description={t('customers.locationHint')}
      >
        <LocationField />
      </FieldGroupCard>
    </FormScreen>
  );
}
