import { getMonth, getMonthRange } from '@pheri/domain/common/indiaDate.js';
import { SCHEME_FORM_SCHEMAS } from '@pheri/domain/pricing/schemeFormSchemas.js';
import { filterSchemesInForce } from '@pheri/domain/pricing/schemes.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { DateField } from '../../components/form/DateField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { IntegerField, PercentField } from '../../components/form/NumberFields.js';
import { RecordSelectField } from '../../components/form/RecordSelectField.js';
import { Notice } from '../../components/Notice.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord, useRecordsBy } from '../../hooks/storeHooks.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { describeScheme } from '../../locales/pricingTexts.js';

function PeriodSection({ today }) {
  const { t } = useTranslation();
  const [productId, startDate, endDate] = useWatch({ name: ['productId', 'startDate', 'endDate'] });
  const overlappingSchemes = filterSchemesInForce(
    useRecordsBy('scheme', 'productId', productId),
    startDate,
    endDate,
  );
  const offers = overlappingSchemes.map((scheme) => describeScheme(t, scheme)).join(', ');

  return (
    <FieldGroupCard icon="calendar-range" title={t('pricing.schemes.dates')}>
      <Row align="flex-start">
        <BoundField
          fills
          name="startDate"
          as={DateField}
          label={t('pricing.schemes.startDate')}
          minimumDate={today}
        />
        <BoundField
          fills
          name="endDate"
          as={DateField}
          label={t('pricing.schemes.endDate')}
          minimumDate={today}
        />
      </Row>
      {overlappingSchemes.length > 0 && (
        <Notice tone="warning" message={t('pricing.schemes.overlap', { offers })} />
      )}
    </FieldGroupCard>
  );
}

/** Creates a scheme for `productId`, or with the product and offer of `sourceSchemeId`. */
export default function SchemeFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const id = useNewId();
  const today = useToday();
  const products = useRecordsBy('product', 'active', true);
  const source = useRecord('scheme', params?.sourceSchemeId);
  const [kind, setKind] = useState(source?.discountBp ? 'discount' : 'free');
  const form = useSchemaForm(SCHEME_FORM_SCHEMAS[kind], {
    id,
    productId: source?.productId ?? params?.productId ?? null,
    minQty: source?.minQty ?? null,
    freeQty: source?.freeQty ?? null,
    discountBp: source?.discountBp ?? null,
    startDate: today,
    endDate: getMonthRange(getMonth(today)).to,
  });
  const kindOptions = Object.keys(SCHEME_FORM_SCHEMAS).map((value) => ({
    value,
    label: t(`pricing.schemes.kinds.${value}`),
  }));

  function changeKind(newKind) {
    const hiddenField = newKind === 'free' ? 'discountBp' : 'freeQty';
    form.setValue(hiddenField, null);
    form.clearErrors(hiddenField);
    setKind(newKind);
  }

  async function saveScheme(payload) {
    await store.saveItem({ entity: 'scheme', op: 'create', payload });
    showToast(t('pricing.schemes.saved', { startDate: payload.startDate }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('pricing.schemes.new')} form={form} onSubmit={saveScheme}>
      <FieldGroupCard
        icon="gift-outline"
        title={t('pricing.schemes.offer')}
        description={t(`pricing.schemes.hints.${kind}`)}
      >
        <BoundField
          name="productId"
          as={RecordSelectField}
          label={t('products.product')}
          records={products}
          getSubtitle={(product) => product.sku}
        />
        <SegmentedControl options={kindOptions} value={kind} onChange={changeKind} />
        <Row align="flex-start">
          <BoundField fills name="minQty" as={IntegerField} label={t('pricing.schemes.minQty')} />
          {kind === 'free' && (
            <BoundField
              fills
              name="freeQty"
              as={IntegerField}
              label={t('pricing.schemes.freeQty')}
            />
          )}
          {kind === 'discount' && (
            <BoundField
              fills
              name="discountBp"
              as={PercentField}
              label={t('pricing.schemes.discountBp')}
            />
          )}
        </Row>
      </FieldGroupCard>
      <PeriodSection today={today} />
    </FormScreen>
  );
}
