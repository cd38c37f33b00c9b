import { isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';

export function NoRules() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = isAdmin(useCurrentUser());
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('incentives.rules.empty')}
      message={canEdit ? t('incentives.rules.emptyHint') : t('incentives.rules.adminOnly')}
      actionLabel={t('incentives.rules.add')}
      onAction={canEdit ? () => navigation.navigate('IncentiveRuleForm') : undefined}
    />
  );
}
