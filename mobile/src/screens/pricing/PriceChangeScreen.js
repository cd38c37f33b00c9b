import { formatShortMoney } from '@pheri/domain/common/money.js';
import { planPriceChanges, priceChangeSchema } from '@pheri/domain/pricing/priceChanges.js';
import { isPricedAboveMrp } from '@pheri/domain/products/priceWithTax.js';
import { useMemo } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BoundField } from '../../components/form/BoundField.js';
import { PercentField } from '../../components/form/NumberFields.js';
import { PickerField } from '../../components/form/PickerField.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { RecordList } from '../../components/RecordList.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useActiveProducts } from '../../hooks/catalogHooks.js';
import { useRecordOptions } from '../../hooks/storeHooks.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { joinDetails } from '../../locales/joinDetails.js';

function PriceChangeFields() {
  const { t } = useTranslation();
  const categories = [
    { value: 'all', label: t('pricing.change.allProducts') },
    ...useRecordOptions('category'),
  ];
  const priceLists = useRecordOptions('priceList');
  const scopes = [
    { value: 'all', label: t('pricing.change.allPrices') },
    { value: 'standard', label: t('pricing.change.standardOnly') },
    ...priceLists,
  ];
  const directions = [
    { value: 'raise', label: t('pricing.change.raise') },
    { value: 'lower', label: t('pricing.change.lower') },
  ];

  return (
    <Panel>
      <BoundField
        name="category"
        as={PickerField}
        label={t('products.category')}
        options={categories}
      />
      {priceLists.length > 0 && (
        <BoundField
          name="scope"
          as={PickerField}
          label={t('pricing.change.scope')}
          options={scopes}
        />
      )}
      <BoundField name="direction" as={SegmentedControl} options={directions} />
      <BoundField name="changeBp" as={PercentField} label={t('pricing.change.percentage')} />
    </Panel>
  );
}

function PriceChangeRow({ change: { product, before, after } }) {
  const { t } = useTranslation();
  const hasCasePrice = after.casePricePaise !== null;
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(
        t('pricing.change.was', { pricePaise: before.pricePaise }),
        hasCasePrice && t('pricing.perCase', { casePricePaise: before.casePricePaise }),
      )}
      value={formatShortMoney(after.pricePaise)}
      trailing={
        <>
          {hasCasePrice && (
            <AppText variant="caption">
              {t('pricing.perCase', { casePricePaise: after.casePricePaise })}
            </AppText>
          )}
          {isPricedAboveMrp({ ...product, ...after }) && (
            <StatusBadge tone="warning" label={t('pricing.change.aboveMrp')} />
          )}
        </>
      }
    />
  );
}

export default function PriceChangeScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const products = useActiveProducts();
  const form = useSchemaForm(priceChangeSchema, {
    category: 'all',
    scope: params?.priceListId ?? 'all',
    direction: 'raise',
    changeBp: null,
  });
  const values = useWatch({ control: form.control });
  const isValid = priceChangeSchema.safeParse(values).success;
  const changes = useMemo(
    () => (isValid ? planPriceChanges(products, values) : []),
    [isValid, products, values],
  );
  const count = changes.length;
  const runUnguarded = useDiscardGuard(values.changeBp !== null);
  const { submitForm, errorMessage } = useFormSubmit(form, saveChanges);

  async function saveChanges({ direction, changeBp }) {
    const isConfirmed = await askConfirmation({
      title: t(`pricing.change.questions.${direction}`, { changeBp }),
      message: t('pricing.change.confirmHint', { count }),
      confirmLabel: t('pricing.change.confirm'),
    });
    if (!isConfirmed) return;
    await store.saveItems(
      changes.map(({ product, fields }) => ({
        entity: 'product',
        op: 'update',
        payload: { id: product.id, ...fields },
      })),
    );
    showToast(t('pricing.change.done'));
    await runUnguarded(() => navigation.goBack());
  }

  return (
    <FormProvider {...form}>
      <StackScreen title={t('pricing.change.title')}>
        <RecordList
          records={changes}
          getKey={(change) => change.product.id}
          renderRow={(change) => <PriceChangeRow change={change} />}
          header={
            <>
              <PriceChangeFields />
              {count > 0 && (
                <AppText variant="strong" role="heading">
                  {t('pricing.change.preview', { count })}
                </AppText>
              )}
            </>
          }
          empty={
            <Notice
              message={isValid ? t('pricing.change.noChanges') : t('pricing.change.previewHint')}
            />
          }
        />
        <ActionBar errorMessage={errorMessage}>
          <AppButton
            fills
            mode="filled"
            icon="check"
            label={t('pricing.change.save')}
            disabled={isValid && count === 0}
            onPress={submitForm}
          />
        </ActionBar>
      </StackScreen>
    </FormProvider>
  );
}
