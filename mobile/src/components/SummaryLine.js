import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';

/** A label with its figure at the right, as in a bill's totals. */
export function SummaryLine({ label, value, valueTone, isTotal }) {
  return (
    <Row accessible aria-label={`${label}: ${value}`} justify="space-between" align="flex-start">
      <AppText
        variant={isTotal ? 'title' : 'body'}
        tone={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'title' : 'strong'}
        tone={valueTone}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { maxWidth: '65%' },
});
