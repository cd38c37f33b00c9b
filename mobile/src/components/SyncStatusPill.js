import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useSyncSummary } from '../hooks/useSyncSummary.js';
import { useSyncRefresh } from '../hooks/useSyncRefresh.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';

/** The sync state in a tab's header. Pressing it syncs now. */
export function SyncStatusPill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, label } = useSyncSummary();
  const { refreshing, onRefresh } = useSyncRefresh();

  return (
    <Pressable
      role="button"
      accessibilityHint={t('sync.syncNow')}
      onPress={onRefresh}
      style={styles.target}
    >
      <Row gap={SPACING.small} style={[styles.pill, { backgroundColor: colors.brandShade }]}>
        <AppIcon name={refreshing ? 'cloud-sync-outline' : icon} tone="onBrand" size={16} />
        <AppText variant="label" tone="onBrand" style={styles.label}>
          {refreshing ? t('sync.syncing') : label}
        </AppText>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginBottom: -SPACING.small,
  },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.gap, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
