import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { useClient } from '../context/ClientContext.js';
import { useServices } from '../context/RuntimeContext.js';
import { useMediaUri } from '../hooks/remoteHooks.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useGalleryPicker } from '../hooks/useGalleryPicker.js';
import { AppButton } from './AppButton.js';
import { CameraSheet } from './CameraSheet.js';
import { Column, Row } from './Flex.js';
import { IconAction } from './IconAction.js';
import { ListRow } from './ListRow.js';
import { Notice } from './Notice.js';
import { Panel } from './Panel.js';

function AttachedPhoto({ mediaKey, onRemove }) {
  const { t } = useTranslation();
  const { data: uri } = useMediaUri('receipt', mediaKey);
  return (
    <Panel isFlush>
      <ListRow
        leading={uri && <Image source={{ uri }} style={styles.thumbnail} />}
        title={t('media.photoAttached')}
        trailing={
          <IconAction icon="delete-outline" label={t('media.removePhoto')} onPress={onRemove} />
        }
      />
    </Panel>
  );
}

/**
 * Edits the media key, or null, of a receipt photo from the camera or the gallery. For `recoveryId`
 * see `useGalleryPicker`.
 */
export function PhotoField({ value, onChange, recoveryId }) {
  const { t } = useTranslation();
  const { camera, links } = useServices();
  const { mediaStore } = useClient();
  const [cameraState, setCameraState] = useState('closed');
  const [addedKey, setAddedKey] = useState(null);

  const { runAction: attachPhoto } = useAsyncAction(async (bytes) => {
    setCameraState('closed');
    const key = await mediaStore.saveMedia('receipt', bytes);
    setAddedKey(key);
    onChange(key);
  });
  const pickPhoto = useGalleryPicker(recoveryId, attachPhoto);

  async function openCamera() {
    setCameraState((await camera.requestPermission()) ? 'open' : 'denied');
  }

  async function removePhoto() {
    onChange(null);
    // A prefilled photo may belong to an entry in review, which still needs its file.
    if (value === addedKey) await mediaStore.discardMedia('receipt', value);
  }

  if (value) return <AttachedPhoto mediaKey={value} onRemove={removePhoto} />;
  return (
    <Column>
      <Row align="stretch" gap={SPACING.small}>
        <AppButton fills icon="camera-outline" label={t('media.photo')} onPress={openCamera} />
        <AppButton fills icon="image-outline" label={t('media.gallery')} onPress={pickPhoto} />
      </Row>
      {cameraState === 'denied' && (
        <Notice tone="warning" message={t('media.cameraDenied')}>
          <AppButton mode="text" label={t('media.openSettings')} onPress={links.openSettings} />
        </Notice>
      )}
      {cameraState === 'open' && (
        <CameraSheet
          title={t('media.photo')}
          onCapture={attachPhoto}
          onClose={() => setCameraState('closed')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.control },
});
