import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useMediaUri } from '../hooks/remoteHooks.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Column, Row } from './Flex.js';
import { Panel } from './Panel.js';

const THUMBNAIL_HEIGHT = 56;

function describeMediaError(t, error) {
  return error.status === 404 ? t('documents.imageNotUploaded') : t('documents.imageFailed');
}

/**
 * A card with `label` and a stored image of `kind` ('signature' or 'receipt'), which a tap enlarges.
 * Renders nothing without a `mediaKey`.
 */
export function MediaImage({ kind, mediaKey, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, error, isFetching, refetch } = useMediaUri(kind, mediaKey);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (!mediaKey) return null;

  const isSignature = kind === 'signature';
  const renderImage = (style) => (
    <Image
      source={{ uri }}
      alt={label}
      resizeMode="contain"
      style={[styles.image, isSignature && { backgroundColor: colors.paper }, style]}
    />
  );
  const placeholder = isFetching ? <ActivityIndicator /> : <AppIcon name="refresh" />;

  return (
    <>
      <Panel onPress={uri ? () => setIsEnlarged(true) : refetch}>
        <Row style={styles.row}>
          <Column fills gap={2}>
            <AppText variant="label" tone="muted">
              {label}
            </AppText>
            {error && (
              <AppText variant="caption" tone="muted">
                {describeMediaError(t, error)}
              </AppText>
            )}
          </Column>
          {uri ? renderImage(isSignature ? styles.signature : styles.photo) : placeholder}
        </Row>
      </Panel>
      {isEnlarged && (
        <BottomSheet title={label} isFullHeight={!isSignature} onClose={() => setIsEnlarged(false)}>
          {renderImage(isSignature ? styles.enlargedSignature : styles.enlargedPhoto)}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: THUMBNAIL_HEIGHT },
  image: { borderRadius: RADIUS.control },
  signature: { width: 140, height: THUMBNAIL_HEIGHT },
  photo: { width: THUMBNAIL_HEIGHT, height: THUMBNAIL_HEIGHT },
  enlargedSignature: { height: 200, margin: SPACING.gutter },
  enlargedPhoto: { flex: 1, margin: SPACING.small },
});
