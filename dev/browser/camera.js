import { Camera, CameraView } from 'expo-camera';
import { pickFile, readBlobBytes } from './blobs.js';

const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.6;

async function compressBlob(blob) {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return readBlobBytes(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

export const camera = {
  CameraView,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async compressPhoto({ uri }) {
    const response = await fetch(uri);
    return compressBlob(await response.blob());
  },
  async pickPhoto() {
    const file = await pickFile('image/*');
    return file && compressBlob(file);
  },
  recoverPickedPhoto: async () => null,
};
