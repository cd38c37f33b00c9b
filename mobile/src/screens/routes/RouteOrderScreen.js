import { MAX_ROUTE_CUSTOMER_COUNT } from '@pheri/domain/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { IconAction } from '../../components/IconAction.js';
import { IconCircle } from '../../components/IconCircle.js';
import { StackScreen } from '../../components/StackScreen.js';
import { showToast } from '../../components/ToastHost.js';
import { SPACING } from '../../constants/theme.js';
import { useClient } from '../../context/ClientContext.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRouteCustomers } from './useRouteCustomers.js';

// The arrows do what dragging does, for those who use a screen reader.
function MovableStop({ name, index, isLast, onMove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();

  return (
    <Pressable
      accessible={false}
      onLongPress={startDrag}
      style={[styles.row, { backgroundColor: colors.page, borderBottomColor: colors.divider }]}
    >
      <AppIcon name="drag-vertical" />
      <IconCircle text={index + 1} />
      <AppText variant="strong" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <IconAction
        icon="arrow-up"
        tone="brand"
        label={t('routes.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove({ from: index, to: index - 1 })}
      />
      <IconAction
        icon="arrow-down"
        tone="brand"
        label={t('routes.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove({ from: index, to: index + 1 })}
      />
    </Pressable>
  );
}

export default function RouteOrderScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const savedCustomers = useRouteCustomers(useRecord('route', params.routeId));
  const [movedCustomers, setMovedCustomers] = useState(null);
  const runUnguarded = useDiscardGuard(movedCustomers !== null);
  const customers = movedCustomers ?? savedCustomers;
  const moveCustomer = ({ from, to }) => setMovedCustomers(reorderItems(customers, from, to));

  async function saveOrder() {
    const customerOrder = customers
      .slice(0, MAX_ROUTE_CUSTOMER_COUNT)
      .map((customer) => customer.id);
    await store.saveItem({
      entity: 'route',
      op: 'update',
      payload: { id: params.routeId, customerOrder },
    });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <StackScreen title={t('routes.visitOrder')} subtitle={t('routes.dragHint')}>
      <ReorderableList
        data={customers}
        keyExtractor={(customer) => customer.id}
        onReorder={moveCustomer}
        renderItem={({ item, index }) => (
          <MovableStop
            name={item.name}
            index={index}
            isLast={index === customers.length - 1}
            onMove={moveCustomer}
          />
        )}
        style={styles.list}
      />
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          icon="check"
          label={t('common.save')}
          onPress={() => runUnguarded(saveOrder)}
        />
      </ActionBar>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: SPACING.small,
    borderBottomWidth: 1,
  },
  name: { flex: 1, marginLeft: SPACING.small },
});
