import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useClient } from '../context/ClientContext.js';
import { useServices } from '../context/RuntimeContext.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { Row } from './Flex.js';

const PAD_HEIGHT = 140;
const STROKE_WIDTH = 2.5;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Activates on the first touch, before an enclosing scroll view can claim it. */
function createDrawGesture(setPath) {
  const appendCommand = (command) => setPath((path) => path + command);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .withTestId('signature')
    .onStart((point) => appendCommand(`M${formatPoint(point)}L${formatPoint(point)}`))
    .onUpdate((point) => appendCommand(`L${formatPoint(point)}`));
}

/**
 * `ref.current.saveSignature()` stores the drawing and resolves to its media key, or to null if the
 * pad is blank. `onSignedChange(isSigned)` reports whether it holds a drawing.
 */
export function SignaturePad({ ref, onSignedChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { captureSignature } = useServices();
  const { mediaStore } = useClient();
  const viewRef = useRef(null);
  const canvasRef = useRef(null);
  const [path, setPath] = useState('');
  const drawGesture = useMemo(() => createDrawGesture(setPath), []);
  const isSigned = path !== '';

  useEffect(() => {
    onSignedChange(isSigned);
  }, [onSignedChange, isSigned]);

  useImperativeHandle(ref, () => ({
    async saveSignature() {
      if (!isSigned) return null;
      return mediaStore.saveMedia('signature', await captureSignature({ viewRef, canvasRef }));
    },
  }));

  return (
    <View>
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="label" tone="muted">
          {t('media.signature')}
        </AppText>
        {isSigned && (
          <AppButton mode="text" label={t('common.clear')} onPress={() => setPath('')} />
        )}
      </Row>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          aria-label={t('media.signaturePad')}
          collapsable={false}
          style={[styles.frame, { borderColor: colors.outline }]}
        >
          <View ref={viewRef} collapsable={false} style={{ backgroundColor: colors.paper }}>
            <Canvas ref={canvasRef} style={styles.canvas}>
              {isSigned && (
                <Path
                  path={path}
                  color={colors.ink}
                  style="stroke"
                  strokeWidth={STROKE_WIDTH}
                  strokeCap="round"
                  strokeJoin="round"
                />
              )}
            </Canvas>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, marginTop: -SPACING.gap },
  frame: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  canvas: { height: PAD_HEIGHT },
});
