import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { Column } from './Flex.js';
import { IconCircle } from './IconCircle.js';

export function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <Column align="center" style={styles.container}>
      <IconCircle icon={icon} size={64} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      )}
      {onAction && (
        <Column style={styles.action}>
          <AppButton mode="filled" label={actionLabel} onPress={onAction} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: SPACING.section },
  action: { minWidth: 180, maxWidth: '100%' },
});
