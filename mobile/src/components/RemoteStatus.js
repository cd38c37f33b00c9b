import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../constants/theme.js';
import { describeError } from '../locales/describeError.js';
import { AppButton } from './AppButton.js';
import { EmptyState } from './EmptyState.js';
import { Notice } from './Notice.js';

export function LoadingIndicator() {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t('common.loading')} style={styles.indicator} />;
}

/** Fills a screen while an online `query` has no data: progress, or why it failed and a retry. */
export function RemoteStatus({ query }) {
  const { t } = useTranslation();
  if (!query.error) return <LoadingIndicator />;

  const isOffline = query.error.code === 'NETWORK';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? t('common.needsConnection') : t('common.couldNotLoad')}
      message={describeError(t, query.error)}
      actionLabel={t('common.tryAgain')}
      onAction={() => query.refetch()}
    />
  );
}

/** The end of a list that continues on the server: progress, "Show older", or why it stops here. */
export function OlderRecordsFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetching) return <LoadingIndicator />;
  if (query.error) {
    const isOffline = query.error.code === 'NETWORK';
    return (
      <Notice
        icon="cloud-off-outline"
        message={isOffline ? t('common.olderNeedConnection') : describeError(t, query.error)}
      >
        <AppButton mode="text" label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  return query.hasNextPage ? (
    <AppButton label={t('common.showOlder')} onPress={() => query.fetchNextPage()} />
  ) : null;
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.section },
});
