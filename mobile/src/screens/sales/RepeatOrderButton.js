import { buildRepeatItems } from '@pheri/domain/saleDrafts/buildDraft.js';
import { removeEmptyItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { showErrorToast } from '../../components/ToastHost.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { useDraftActions } from './draftHooks.js';

/** Adds the goods of `sale` to the draft. Quantities that were already entered stay. */
export function RepeatOrderButton({ sale, getOffer, onRepeat }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getDraft, changeDraft } = useDraftActions();
  const itemCount = new Set(sale.lines.map((line) => line.productId)).size;

  function repeatOrder() {
    const items = buildRepeatItems(sale, getOffer);
    changeDraft({ items: { ...items, ...removeEmptyItems(getDraft().items) } });
    const skippedCount = itemCount - Object.keys(items).length;
    if (skippedCount > 0) showErrorToast(t('sales.repeatSkipped', { count: skippedCount }));
    onRepeat();
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={repeatOrder}
      style={[styles.button, { backgroundColor: colors.brandTint }]}
    >
      <Row gap={SPACING.small} style={styles.content}>
        <AppIcon name="history" tone="brand" />
        <AppText variant="strong" tone="brand" style={styles.label}>
          {t('sales.repeat')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            t('sales.items', { count: itemCount }),
            t('format.shortDate', { value: sale.date }),
          )}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.gap },
  label: { flex: 1 },
});
