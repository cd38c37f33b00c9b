import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../context/RuntimeContext.js';
import { ActionBar } from './ActionBar.js';
import { AppButton } from './AppButton.js';
import { BottomSheet } from './BottomSheet.js';

/** The in-app camera, which needs the camera permission. Calls `onCapture` with JPEG bytes. */
export function CameraSheet({ title, onCapture, onClose }) {
  const { t } = useTranslation();
  const { CameraView, compressPhoto } = useServices().camera;
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function takePhoto() {
    try {
      onCapture(await compressPhoto(await cameraRef.current.takePictureAsync()));
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <BottomSheet isFullHeight title={title} onClose={onClose}>
      <CameraView
        ref={cameraRef}
        facing="back"
        flash="auto"
        onCameraReady={() => setIsReady(true)}
        onMountError={() => setHasFailed(true)}
        style={styles.camera}
      />
      <ActionBar errorMessage={hasFailed && t('media.cameraFailed')}>
        <AppButton
          fills
          mode="filled"
          icon="camera"
          label={t('media.takePhoto')}
          disabled={!isReady}
          onPress={takePhoto}
        />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
