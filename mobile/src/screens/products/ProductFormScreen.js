import { productFormSchema } from '@pheri/domain/products/productFormSchema.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { ListRow } from '../../components/ListRow.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { RowGroup } from '../../components/RowGroup.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { describeError } from '../../locales/describeError.js';
import { IdentitySection, PriceSection, StockSection } from './ProductBasicSections.js';
import { ProductTradeSections } from './ProductTradeSections.js';

const EDITABLE_FIELDS = {
  name: '',
  sku: '',
  unit: 'pcs',
  categoryId: null,
  pricePaise: null,
  taxRateBp: null,
  priceIncludesTax: false,
  reorderLevel: 0,
  unitsPerCase: null,
  casePricePaise: null,
  mrpPaise: null,
  hsnCode: null,
  barcode: null,
  listPrices: [],
};

export default function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { productId, barcode = null } = route.params ?? {};
  const isNew = !productId;
  const product = useRecord('product', productId);
  const emptyValues = isNew ? { ...EDITABLE_FIELDS, barcode, stockQty: 0 } : EDITABLE_FIELDS;
  const { form, buildIntent } = useRecordForm('product', productFormSchema, product, emptyValues);
  const [isExpanded, setIsExpanded] = useState(!isNew || barcode !== null);
  const title = isNew ? t('products.new') : t('products.edit');
  if (!isNew && !product) return <MissingRecord title={title} />;

  async function saveProduct(values) {
    try {
      await store.saveItem(buildIntent(values));
    } catch (error) {
      if (error.details?.cause !== 'sku') throw error;
      form.setError('sku', { message: describeError(t, error) }, { shouldFocus: true });
      return;
    }
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveProduct}>
      <IdentitySection isNew={isNew} />
      <PriceSection />
      <StockSection isNew={isNew} />
      {isExpanded ? (
        <ProductTradeSections productId={productId} />
      ) : (
        <RowGroup>
          <ListRow
            title={t('products.moreDetails')}
            subtitle={t('products.moreDetailsHint')}
            trailing={<AppIcon name="chevron-down" />}
            onPress={() => setIsExpanded(true)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
