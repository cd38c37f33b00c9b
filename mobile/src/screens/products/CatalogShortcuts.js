import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconCircle } from '../../components/IconCircle.js';
import { RADIUS, SPACING } from '../../constants/theme.js';

function Shortcut({ icon, label, screenName }) {
  const navigation = useNavigation();
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => navigation.navigate(screenName)}
      style={styles.shortcut}
    >
      <Column align="center" gap={SPACING.tiny}>
        <IconCircle icon={icon} />
        <AppText variant="badge" tone="brand" align="center">
          {label}
        </AppText>
      </Column>
    </TouchableRipple>
  );
}

export function CatalogShortcuts() {
  const { t } = useTranslation();
  return (
    <Row gap={0} align="stretch">
      <Shortcut icon="truck-outline" label={t('stock.receipt.title')} screenName="StockReceipt" />
      <Shortcut icon="gift-outline" label={t('pricing.schemes.title')} screenName="Schemes" />
      <Shortcut
        icon="tag-multiple-outline"
        label={t('pricing.lists.title')}
        screenName="PriceLists"
      />
      <Shortcut
        icon="shape-outline"
        label={t('products.categories.title')}
        screenName="Categories"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, borderRadius: RADIUS.control, paddingBottom: SPACING.tiny },
});
