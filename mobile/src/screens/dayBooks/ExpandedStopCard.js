import { sortBy } from '@pheri/domain/common/lists.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton.js';
import { Column, Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { SPACING } from '../../constants/theme.js';
import { StopRow } from './StopRow.js';

/** A stop with the buttons that make its entries. */
export function ExpandedStopCard({ dayBook, stop, onOpenLedger, onNoOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { dayBookId: dayBook.id, customerId: stop.id };
  const [oldestOrder] = sortBy(stop.orders, (order) => order.createdAt);

  return (
    <Panel isFlush edge="brand">
      <StopRow hasChevron dayBook={dayBook} stop={stop} onPress={onOpenLedger} />
      <Column gap={SPACING.small} style={styles.actions}>
        <Row wraps gap={SPACING.small}>
          <Column style={styles.action}>
            <AppButton
              mode="filled"
              label={t('sales.new')}
              onPress={() => navigation.navigate('NewSale', params)}
            />
          </Column>
          <Column style={styles.action}>
            <AppButton
              label={t('customers.collect')}
              disabled={stop.customer.balancePaise <= 0}
              onPress={() => navigation.navigate('NewCollection', params)}
            />
          </Column>
          {stop.sales.length === 0 && stop.visits.length === 0 && (
            <Column style={styles.action}>
              <AppButton label={t('entries.noOrder')} onPress={onNoOrder} />
            </Column>
          )}
        </Row>
        {oldestOrder && (
          <AppButton
            icon="truck-delivery-outline"
            label={t('deliveries.deliver')}
            onPress={() => navigation.navigate('DeliverOrder', { saleId: oldestOrder.id })}
          />
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
  // Sized by their labels, so that three fit on a narrow phone without breaking a word.
  action: { flexGrow: 1 },
});
