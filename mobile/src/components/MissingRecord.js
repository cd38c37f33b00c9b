import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { StackScreen } from './StackScreen.js';

/** Replaces a screen whose record has left the cache. Other props go to EmptyState. */
export function MissingRecord({ title, reason, ...emptyStateProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="delete-outline"
        title={reason ?? t('errors.NOT_FOUND.default')}
        actionLabel={t('common.goBack')}
        onAction={() => navigation.goBack()}
        {...emptyStateProps}
      />
    </StackScreen>
  );
}
