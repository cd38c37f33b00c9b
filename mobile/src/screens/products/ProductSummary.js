import { formatShortMoney } from '@pheri/domain/common/money.js';
import { getUnitPricePaise } from '@pheri/domain/pricing/getUnitPricePaise.js';
import { getSchemeStatus } from '@pheri/domain/pricing/schemeStatus.js';
import { getUnbookedQty, isLowOnStock } from '@pheri/domain/stock/stockLevels.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { ListRow } from '../../components/ListRow.js';
import { Panel } from '../../components/Panel.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { useRecordsBy, useSortedRecords } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { describeQuantity } from '../../locales/describeQuantity.js';
import {
  describePrice,
  describeScheme,
  describeSchemePeriod,
  describeTax,
} from '../../locales/pricingTexts.js';
import { StockLevelBadge } from './StockLevelBadge.js';

function FigurePanel({ edge, label, figure, badge, children }) {
  return (
    <Panel edge={edge} gap={SPACING.small}>
      <Column gap={2}>
        <Row wraps justify="space-between">
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          {badge}
        </Row>
        <AppText variant="figure">{figure}</AppText>
      </Column>
      {children}
    </Panel>
  );
}

function StockPanel({ product }) {
  const { t } = useTranslation();
  const describeQty = (pieceQty) => describeQuantity(t, product, pieceQty);
  return (
    <FigurePanel
      edge={isLowOnStock(product) ? 'warning' : 'success'}
      label={t('stock.inStock')}
      figure={describeQty(product.stockQty)}
      badge={<StockLevelBadge product={product} />}
    >
      {product.bookedQty > 0 && (
        <>
          <SummaryLine label={t('stock.booked')} value={describeQty(product.bookedQty)} />
          <SummaryLine label={t('stock.unbooked')} value={describeQty(getUnbookedQty(product))} />
        </>
      )}
      <SummaryLine label={t('products.reorderLevel')} value={describeQty(product.reorderLevel)} />
    </FigurePanel>
  );
}

function PricePanel({ product }) {
  const { t } = useTranslation();
  const priceLists = useSortedRecords('priceList');
  const { unit, unitsPerCase, mrpPaise } = product;
  return (
    <FigurePanel
      edge="brand"
      label={t('products.price')}
      figure={describePrice(t, product.pricePaise)}
      badge={<StatusBadge tone="brand" label={describeTax(t, product)} />}
    >
      {unitsPerCase !== null && (
        <SummaryLine
          label={t('products.caseOf', { unitsPerCase, unit })}
          value={describePrice(t, getUnitPricePaise(product, null, true))}
        />
      )}
      {mrpPaise !== null && (
        <SummaryLine label={t('products.mrp')} value={formatShortMoney(mrpPaise)} />
      )}
      {priceLists.map(({ id, name }) => (
        <SummaryLine
          key={id}
          label={name}
          value={describePrice(t, getUnitPricePaise(product, id, false))}
        />
      ))}
    </FigurePanel>
  );
}

function CurrentSchemes({ productId, canEdit }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const schemes = useRecordsBy('scheme', 'productId', productId).filter(
    (scheme) => getSchemeStatus(scheme, today) !== 'ended',
  );
  return (
    <RowGroup>
      {schemes.map((scheme) => (
        <ListRow
          key={scheme.id}
          icon="gift-outline"
          iconTone="success"
          title={describeScheme(t, scheme)}
          subtitle={describeSchemePeriod(t, scheme)}
          onPress={canEdit ? () => navigate('SchemeEnd', { schemeId: scheme.id }) : undefined}
        />
      ))}
    </RowGroup>
  );
}

export function ProductSummary({ product, canEdit }) {
  const { t } = useTranslation();
  const { sku, hsnCode, barcode } = product;
  return (
    <>
      <StockPanel product={product} />
      <PricePanel product={product} />
      <CurrentSchemes productId={product.id} canEdit={canEdit} />
      <Panel gap={SPACING.small}>
        <SummaryLine label={t('products.sku')} value={sku} />
        {hsnCode !== null && <SummaryLine label={t('products.hsnCode')} value={hsnCode} />}
        {barcode !== null && <SummaryLine label={t('products.barcode')} value={barcode} />}
      </Panel>
    </>
  );
}
