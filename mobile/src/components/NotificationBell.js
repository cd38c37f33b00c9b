import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications.js';
import { AppText } from './AppText.js';
import { IconAction } from './IconAction.js';

const MAX_SHOWN_COUNT = 99;

/** The action in a tab's header that shows the unread count and opens Notifications. */
export function NotificationBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useUnreadNotifications().length;

  return (
    <View>
      <IconAction
        icon="bell-outline"
        tone="onBrand"
        label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onBrand }]}>
          <AppText variant="badge" tone="brandShade" align="center">
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
