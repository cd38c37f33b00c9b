import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useSyncRefresh } from '../hooks/useSyncRefresh.js';
import { Column } from './Flex.js';
import { RowDivider } from './RowGroup.js';

const getRecordId = (record) => record.id;
// By default FlashList keeps the first visible row in place, which hides a row added above it.
const FOLLOW_TOP = { disabled: true };

function GroupedRow({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <View
      style={[styles.groupedRow, colorStyle, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

/**
 * The virtualised list that is the body of a screen; pulling it down syncs. `renderRow(record,
 * index)` returns a ListRow, and the rows share one card. With `isGrouped={false}` each row is its
 * own card, as is the row at `detachedIndex`. Rows are recycled, so keep no state in them. `header`
 * and `footer` scroll with the rows.
 */
export function RecordList({
  records,
  renderRow,
  getKey = getRecordId,
  isGrouped = true,
  detachedIndex,
  header,
  footer,
  empty,
  onRefresh,
  ...listProps
}) {
  const refreshProps = useSyncRefresh(onRefresh);
  const lastIndex = records.length - 1;

  const renderItem = useCallback(
    ({ item, index }) => {
      const row = renderRow(item, index);
      if (!isGrouped) return <View style={index > 0 && styles.spaced}>{row}</View>;
      if (index === detachedIndex) {
        return (
          <View style={[index > 0 && styles.spaced, index < lastIndex && styles.header]}>
            {row}
          </View>
        );
      }
      return (
        <GroupedRow
          isFirst={index === 0 || index - 1 === detachedIndex}
          isLast={index === lastIndex || index + 1 === detachedIndex}
        >
          {row}
        </GroupedRow>
      );
    },
    [renderRow, isGrouped, detachedIndex, lastIndex],
  );

  return (
    <FlashList
      data={records}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.spaced}>{footer}</Column> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
  header: { paddingBottom: SPACING.gap },
  spaced: { paddingTop: SPACING.gap },
  groupedRow: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
