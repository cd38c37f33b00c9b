import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Panel } from './Panel.js';

export function RowDivider() {
  return <Divider style={styles.divider} />;
}

/** A card around a short, fixed set of ListRows. A list that grows is a RecordList. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <Panel isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: 14 },
});
