import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Panel } from '../../components/Panel.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SPACING } from '../../constants/theme.js';
import { useClient } from '../../context/ClientContext.js';
import { describeNotification } from '../../locales/describeNotification.js';
import { markNotificationsRead, openNotification } from './notificationActions.js';

const REF_TYPE_ICONS = {
  attendance: 'map-marker-alert-outline',
  collection: 'cash',
  creditNote: 'keyboard-return',
  customer: 'storefront-outline',
  dayBook: 'book-open-variant',
  product: 'package-variant-closed',
  reviewItem: 'clipboard-text-search-outline',
  sale: 'receipt-text-outline',
};

const KIND_TONES = { alert: 'warning', order_update: 'info', daybook_assigned: 'brand' };

export function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { id, kind, refType, read, at } = notification;
  const { title, body } = describeNotification(t, notification);

  function handlePress() {
    // The first tap of a double tap has already opened the record.
    if (navigation.isFocused()) openNotification(navigation, client, notification);
  }

  return (
    <Panel isFlush edge={read ? undefined : 'brand'}>
      <Row gap={0}>
        <TouchableRipple role="button" onPress={handlePress} style={styles.target}>
          <Row align="flex-start">
            <IconCircle icon={REF_TYPE_ICONS[refType] ?? 'bell-outline'} tone={KIND_TONES[kind]} />
            <Column fills gap={2}>
              <AppText variant="strong">{title}</AppText>
              <AppText tone={read ? 'muted' : 'text'} numberOfLines={4}>
                {body}
              </AppText>
              <Row gap={SPACING.small}>
                <AppText variant="caption" tone="muted">
                  {t('format.time', { value: at })}
                </AppText>
                {!read && <StatusBadge tone="brand" label={t('notifications.new')} />}
              </Row>
            </Column>
          </Row>
        </TouchableRipple>
        {!read && (
          <IconAction
            icon="check"
            tone="muted"
            label={t('notifications.markRead')}
            onPress={() => markNotificationsRead(client.store, [id])}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: SPACING.gap },
});
