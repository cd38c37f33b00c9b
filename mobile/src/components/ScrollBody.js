import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useSyncRefresh } from '../hooks/useSyncRefresh.js';

/** The scrolling body of a screen, with the standard gutter and gaps. */
export function ScrollBody(scrollProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

/** A ScrollBody that syncs when pulled down. */
export function SyncingScrollBody({ onRefresh, ...scrollProps }) {
  const refreshProps = useSyncRefresh(onRefresh);
  return <ScrollBody refreshControl={<RefreshControl {...refreshProps} />} {...scrollProps} />;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, gap: SPACING.gap },
});
