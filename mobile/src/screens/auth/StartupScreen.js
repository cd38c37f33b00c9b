import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useSessionManager } from '../../context/RuntimeContext.js';

/** Shown while the phone opens its storage or makes its first download, and if either fails. */
export default function StartupScreen({ message, error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut } = useSessionManager();

  return (
    <Column fills align="center" style={[styles.screen, { backgroundColor: colors.page }]}>
      <RemoteStatus query={{ error, refetch: onRetry }} />
      {error ? (
        <AppButton mode="text" label={t('auth.signOut')} onPress={signOut} />
      ) : (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center', padding: SPACING.gutter },
});
