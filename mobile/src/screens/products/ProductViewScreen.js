import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { Notice } from '../../components/Notice.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SPACING } from '../../constants/theme.js';
import { useCurrentUser, usePendingEntry, useRecord } from '../../hooks/storeHooks.js';
import { ProductMenu } from './ProductMenu.js';
import { ProductSummary } from './ProductSummary.js';
import { StockHistoryList } from './StockHistoryList.js';

export default function ProductViewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { productId } = route.params;
  const product = useRecord('product', productId);
  const category = useRecord('category', product?.categoryId);
  const isDeletionQueued = usePendingEntry(productId)?.item.op === 'delete';
  const canEdit = canManage(useCurrentUser());
  if (!product || isDeletionQueued) return <MissingRecord title={t('products.product')} />;

  const summary = (
    <>
      <Column gap={SPACING.tiny} align="flex-start">
        <AppText variant="figure" role="heading">
          {product.name}
        </AppText>
        <PendingBadge recordId={productId} />
      </Column>
      {!product.active && <Notice tone="warning" message={t('products.inactiveNotice')} />}
      <ProductSummary product={product} canEdit={canEdit} />
    </>
  );

  return (
    <StackScreen
      title={t('products.product')}
      subtitle={category?.name}
      actions={canEdit && <ProductMenu product={product} />}
    >
      {canEdit ? (
        <StockHistoryList product={product} header={summary} />
      ) : (
        <SyncingScrollBody>{summary}</SyncingScrollBody>
      )}
      {canEdit && (
        <ActionBar>
          <AppButton
            fills
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ProductForm', { productId })}
          />
          <AppButton
            fills
            mode="filled"
            icon="plus-minus-variant"
            label={t('stock.adjustment.title')}
            onPress={() => navigation.navigate('StockAdjustment', { productId })}
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
