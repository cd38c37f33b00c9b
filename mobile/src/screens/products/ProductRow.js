import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SPACING } from '../../constants/theme.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describePrice, describeScheme } from '../../locales/pricingTexts.js';
import { StockLevelBadge } from './StockLevelBadge.js';

export const ProductRow = memo(function ProductRow({ product, schemes = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, stockQty, bookedQty } = product;

  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(
        describeQuantity(t, product, stockQty),
        bookedQty > 0 &&
          t('stock.bookedValue', { quantity: describeQuantity(t, product, bookedQty) }),
      )}
      value={describePrice(t, product.pricePaise)}
      valueTone={product.pricePaise === null ? 'warning' : 'text'}
      trailing={
        <Row wraps gap={SPACING.tiny} justify="flex-end">
          {schemes.map((scheme) => (
            <StatusBadge key={scheme.id} label={describeScheme(t, scheme)} tone="success" />
          ))}
          <PendingBadge recordId={id}>
            <StockLevelBadge product={product} />
          </PendingBadge>
        </Row>
      }
      onPress={() => navigation.navigate('ProductView', { productId: id })}
    />
  );
});
