import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/OverflowMenu.js';
import { useLifecycleActions } from '../../hooks/useLifecycleActions.js';

export function ProductMenu({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lifecycleActions = useLifecycleActions('product', product);
  const schemeAction = product.active && {
    icon: 'gift-outline',
    label: t('pricing.schemes.new'),
    onPress: () => navigation.navigate('SchemeForm', { productId: product.id }),
  };
  return <OverflowMenu actions={[schemeAction, ...lifecycleActions]} />;
}
