import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';

export function NoProductsState({ isCatalogEmpty, isShowingAdded, onShowAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  if (!isCatalogEmpty) {
    return (
      <EmptyState
        icon={isShowingAdded ? 'cart-outline' : 'magnify'}
        title={isShowingAdded ? t('sales.nothingAdded') : t('common.noMatches')}
        actionLabel={t('sales.showAllProducts')}
        onAction={onShowAll}
      />
    );
  }
  if (!canManage(user)) {
    return (
      <EmptyState
        icon="package-variant"
        title={t('products.none')}
        message={t('sales.noProductsHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="package-variant"
      title={t('products.none')}
      actionLabel={t('products.empty')}
      onAction={() => navigation.navigate('ProductForm')}
    />
  );
}
