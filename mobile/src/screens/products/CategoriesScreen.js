import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { NameSheet } from '../../components/NameSheet.js';
import { RecordList } from '../../components/RecordList.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { usePendingEntry, useRecordsBy, useSortedRecords } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';

function CategoryRow({ category: { id, name }, onRename }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const products = useRecordsBy('product', 'categoryId', id);
  const pendingEntry = usePendingEntry(id);
  const count = products.length;

  async function deleteCategory() {
    const isConfirmed = await askConfirmation({
      title: t('common.lifecycle.deleteTitle', { name }),
      message: count > 0 && t('products.categories.deleteHint', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const productUpdates = products.map((product) => ({
      entity: 'product',
      op: 'update',
      payload: { id: product.id, categoryId: null },
    }));
    await store.saveItems([
      ...productUpdates,
      { entity: 'category', op: 'delete', payload: { id } },
    ]);
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t('products.count', { count }), pendingEntry && t('sync.waiting'))}
      trailing={
        <Row gap={0}>
          <IconAction
            icon="pencil-outline"
            tone="brand"
            label={t('products.categories.renameNamed', { name })}
            onPress={onRename}
          />
          <IconAction
            icon="delete-outline"
            tone="muted"
            label={t('products.categories.deleteNamed', { name })}
            onPress={deleteCategory}
          />
        </Row>
      }
    />
  );
}

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useSortedRecords('category');
  const [sheetProps, setSheetProps] = useState(null);
  const addCategory = () => setSheetProps({ title: t('products.categories.new') });
  const renameCategory = (record) => setSheetProps({ title: t('products.rename'), record });

  return (
    <StackScreen
      title={t('products.categories.title')}
      actions={
        <IconAction icon="plus" label={t('products.categories.new')} onPress={addCategory} />
      }
    >
      <RecordList
        records={categories}
        renderRow={(category) => (
          <CategoryRow category={category} onRename={() => renameCategory(category)} />
        )}
        empty={
          <EmptyState
            icon="shape-outline"
            title={t('products.categories.empty')}
            message={t('products.categories.emptyHint')}
            actionLabel={t('products.categories.new')}
            onAction={addCategory}
          />
        }
      />
      {sheetProps && (
        <NameSheet entity="category" {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </StackScreen>
  );
}
