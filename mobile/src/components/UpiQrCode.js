import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useBusiness } from '../hooks/storeHooks.js';
import { drawUpiQrCode } from '../services/documents/drawUpiQrCode.js';
import { AppText } from './AppText.js';
import { Column } from './Flex.js';

const CODE_SIZE = 200;

/** The QR code that pays `amountPaise` to the business. Renders nothing without a UPI ID or amount. */
export function UpiQrCode({ amountPaise, note }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const business = useBusiness();
  const code = useMemo(
    () => drawUpiQrCode({ business, amountPaise, note }),
    [business, amountPaise, note],
  );
  if (!code) return null;

  return (
    <Column align="center" gap={SPACING.tiny}>
      <View
        accessible
        role="img"
        aria-label={t('documents.upiQrCode')}
        style={[styles.frame, { backgroundColor: colors.paper }]}
      >
        <Canvas style={styles.canvas}>
          <Group transform={[{ scale: CODE_SIZE / code.size }]}>
            <Path path={code.path} color={colors.ink} antiAlias={false} />
          </Group>
        </Canvas>
      </View>
      <AppText variant="strong" align="center">
        {t('documents.scanToPay', { amountPaise })}
      </AppText>
      <AppText variant="caption" tone="muted" align="center">
        {business.upiId}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control },
  canvas: { width: CODE_SIZE, height: CODE_SIZE },
});
