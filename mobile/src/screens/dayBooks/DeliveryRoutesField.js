import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { RecordSelectSheet } from '../../components/RecordSelectSheet.js';
import { useRecordsBy } from '../../hooks/storeHooks.js';

/** Edits the ids of any number of `routes`. */
export function DeliveryRoutesField({ routes, value, onChange, errorMessage }) {
  const { t } = useTranslation();
  const orders = useRecordsBy('sale', 'status', 'confirmed');
  const [isChoosing, setIsChoosing] = useState(false);
  const isChosen = (route) => value.includes(route.id);
  const describeOrders = (route) =>
    t('dayBooks.ordersToDeliver', {
      count: orders.filter((order) => order.routeId === route.id).length,
    });

  function addRoute(route) {
    setIsChoosing(false);
    onChange([...value, route.id]);
  }

  return (
    <>
      {routes.filter(isChosen).map((route) => (
        <Row key={route.id}>
          <Column fills gap={2}>
            <AppText variant="strong">{route.name}</AppText>
            <AppText variant="caption" tone="muted">
              {describeOrders(route)}
            </AppText>
          </Column>
          <IconAction
            icon="close"
            tone="muted"
            label={t('dayBooks.form.removeRoute', { name: route.name })}
            onPress={() => onChange(value.filter((id) => id !== route.id))}
          />
        </Row>
      ))}
      {Boolean(errorMessage) && (
        <AppText variant="caption" tone="error">
          {errorMessage}
        </AppText>
      )}
      <AppButton
        icon="plus"
        label={t('dayBooks.form.addRoute')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <RecordSelectSheet
          title={t('dayBooks.form.addRoute')}
          records={routes.filter((route) => !isChosen(route))}
          getSubtitle={describeOrders}
          onSelect={addRoute}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
