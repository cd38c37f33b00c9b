import {
  ADJUSTMENT_CAUSES,
  planStockMove,
  stockAdjustmentSchema,
} from '@pheri/domain/stock/stockAdjustment.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { IntegerField } from '../../components/form/NumberFields.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { Panel } from '../../components/Panel.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { showToast } from '../../components/ToastHost.js';
import { SPACING } from '../../constants/theme.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { describeStockChange } from '../../locales/describeStockChange.js';
import { joinDetails } from '../../locales/joinDetails.js';

const DEFAULT_CAUSES = { add: 'purchase', remove: '', count: 'stockCount' };
const NEW_ADJUSTMENT = {
  mode: 'add',
  caseQty: null,
  looseQty: null,
  cause: DEFAULT_CAUSES.add,
  note: '',
};

function ModeField({ value, onChange }) {
  const { t } = useTranslation();
  const { clearErrors, setValue } = useFormContext();
  const options = Object.keys(ADJUSTMENT_CAUSES).map((mode) => ({
    value: mode,
    label: t(`stock.adjustment.modes.${mode}`),
  }));

  function handleChange(mode) {
    onChange(mode);
    setValue('cause', DEFAULT_CAUSES[mode]);
    clearErrors();
  }

  return <SegmentedControl options={options} value={value} onChange={handleChange} />;
}

function CauseField({ mode, value, onChange, errorMessage }) {
  const { t } = useTranslation();
  const options = ADJUSTMENT_CAUSES[mode].map((cause) => ({
    value: cause,
    label: t(`stock.adjustment.causes.${cause}`),
  }));
  return (
    <FieldFrame
      label={t('common.reason')}
      errorMessage={errorMessage && t('stock.adjustment.chooseCause')}
    >
      <ChoiceChips wraps options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

function AdjustmentPreview({ product, adjustment }) {
  const { t } = useTranslation();
  // qtyDelta is NaN while a quantity is not a number.
  const qtyDelta = planStockMove(product, adjustment).qtyDelta || 0;
  const newStockQty = product.stockQty + qtyDelta;

  return (
    <Panel isTinted gap={SPACING.tiny}>
      <SummaryLine
        label={t('stock.adjustment.before')}
        value={describeQuantity(t, product, product.stockQty)}
      />
      <SummaryLine
        label={t('stock.adjustment.change')}
        value={describeStockChange(t, product, qtyDelta)}
      />
      <SummaryLine
        isTotal
        label={t('stock.adjustment.after')}
        value={describeQuantity(t, product, newStockQty)}
        valueTone={newStockQty < 0 ? 'error' : 'text'}
      />
    </Panel>
  );
}

export default function StockAdjustmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const id = useNewId();
  const product = useRecord('product', route.params.productId);
  const form = useSchemaForm(stockAdjustmentSchema, NEW_ADJUSTMENT);
  const adjustment = useWatch({ control: form.control });
  if (!product) return <MissingRecord title={t('stock.adjustment.title')} />;

  async function saveAdjustment(values) {
    const move = planStockMove(product, values);
    if (move.qtyDelta === 0) {
      showToast(t('stock.adjustment.countMatches'));
    } else {
      const note = joinDetails(
        values.cause !== 'other' && t(`stock.adjustment.causes.${values.cause}`),
        values.note,
      );
      await store.saveItem({
        entity: 'stockMove',
        op: 'create',
        payload: { id, productId: product.id, ...move, note },
      });
      showToast(t('stock.updated'));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('stock.adjustment.title')}
      subtitle={product.name}
      form={form}
      onSubmit={saveAdjustment}
    >
      <BoundField name="mode" as={ModeField} />
      <FieldGroupCard
        title={t(`stock.adjustment.questions.${adjustment.mode}`)}
        description={product.unitsPerCase && t('products.caseOf', { replace: product })}
      >
        <Row align="flex-start">
          {product.unitsPerCase !== null && (
            <BoundField fills name="caseQty" as={IntegerField} label={t('stock.cases')} />
          )}
          <BoundField
            fills
            name="looseQty"
            as={IntegerField}
            label={product.unitsPerCase ? t('stock.pieces') : t('stock.quantity')}
            suffix={product.unit}
          />
        </Row>
        <AdjustmentPreview product={product} adjustment={adjustment} />
      </FieldGroupCard>
      <Panel>
        <BoundField name="cause" as={CauseField} mode={adjustment.mode} />
        <BoundField
          name="note"
          label={
            adjustment.cause === 'other'
              ? t('common.note')
              : t('common.optional', { label: t('common.note') })
          }
        />
      </Panel>
    </FormScreen>
  );
}
