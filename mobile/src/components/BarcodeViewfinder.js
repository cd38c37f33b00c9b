import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useServices } from '../context/RuntimeContext.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';
import { IconAction } from './IconAction.js';
import { Notice } from './Notice.js';

// QR is left out: packs often print a promotional QR code beside the barcode.
const SCANNER_SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

/** The camera part of BarcodeScanner. Calls `onRead(code)` for every frame that shows a code. */
export function BarcodeViewfinder({ onRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera, links } = useServices();
  const [status, setStatus] = useState('requesting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const startCamera = useCallback(async () => {
    try {
      setStatus((await camera.requestPermission()) ? 'granted' : 'denied');
    } catch {
      setStatus('failed');
    }
  }, [camera]);

  useEffect(() => {
    startCamera();
  }, [startCamera]);

  if (status === 'denied' || status === 'failed') {
    return (
      <Column>
        <Notice
          tone="warning"
          icon="camera-off-outline"
          message={t(`products.scanner.${status}`)}
        />
        <Row align="stretch">
          <AppButton fills label={t('common.tryAgain')} onPress={startCamera} />
          {status === 'denied' && (
            <AppButton
              fills
              mode="filled"
              label={t('products.scanner.openSettings')}
              onPress={links.openSettings}
            />
          )}
        </Row>
      </Column>
    );
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.viewfinder }]}>
      {status === 'granted' && (
        <camera.CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onRead(data)}
          onMountError={() => setStatus('failed')}
        />
      )}
      <View style={[styles.frame, { borderColor: colors.onBrand }]} />
      <Row style={[styles.caption, { backgroundColor: colors.viewfinder }]}>
        <Column fills>
          <AppText tone="onBrand">{t('products.scanner.hint')}</AppText>
        </Column>
        <IconAction
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          tone="onBrand"
          label={isTorchOn ? t('products.scanner.torchOff') : t('products.scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: RADIUS.card, overflow: 'hidden' },
  frame: { height: 130, margin: 36, borderWidth: 2, borderRadius: RADIUS.card },
  caption: { paddingLeft: SPACING.gutter, paddingRight: SPACING.tiny },
});
