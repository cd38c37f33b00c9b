import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';
import { Panel } from './Panel.js';

// A longer value does not fit half of a 360 dp screen at the full size.
const MAX_FIGURE_LENGTH = 10;

/** Lays MetricTiles out two a row. */
export function MetricTiles({ children }) {
  return (
    <Row wraps align="stretch">
      {children}
    </Row>
  );
}

export function MetricTile({
  label,
  value,
  caption,
  captionTone = 'muted',
  edge = 'brand',
  onPress,
}) {
  return (
    <Panel edge={edge} gap={2} onPress={onPress} style={styles.tile}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText
        variant={String(value).length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" tone={captionTone}>
          {caption}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
