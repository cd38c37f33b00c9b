import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { StackScreen } from './StackScreen.js';

/** Replaces a screen whose record has left the cache. */
export function MissingRecord({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="delete-outline"
        title={t('errors.NOT_FOUND.default')}
        actionLabel={t('common.goBack')}
        onAction={() => navigation.goBack()}
      />
    </StackScreen>
  );
}
