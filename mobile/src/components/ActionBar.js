import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme.js';
import { Column, Row } from './Flex.js';
import { Notice } from './Notice.js';

/** The bar fixed below a screen's body. `errorMessage` says why its action failed. */
export function ActionBar({ errorMessage, children }) {
  const { colors } = useTheme();
  return (
    <Column
      gap={SPACING.small}
      style={[styles.bar, { borderTopColor: colors.divider, backgroundColor: colors.page }]}
    >
      {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
      <Row align="stretch">{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});
