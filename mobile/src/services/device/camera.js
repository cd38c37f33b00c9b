import { Camera, CameraView } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { encodePhoto } from './encodePhoto.js';
import { deleteTemporaryFile } from './temporaryFiles.js';

async function requestPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

/** Returns `photo` ({ uri, width, height }) as JPEG bytes of about 200 KB, and deletes its file. */
async function compressPhoto(photo) {
  try {
    return await encodePhoto(photo);
  } finally {
    deleteTemporaryFile(photo.uri);
  }
}

// An asset's uri is the picker's copy in the cache directory, never the gallery's original.
function compressPickerResult(result) {
  const asset = result?.assets?.[0];
  return asset ? compressPhoto(asset) : null;
}

/** Opens the system photo picker, which needs no permission. Returns null if it is cancelled. */
async function pickPhoto() {
  return compressPickerResult(
    await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] }),
  );
}

/** Returns the photo picked while Android destroyed the activity, or null if there is none. */
async function recoverPickedPhoto() {
  return compressPickerResult(await ImagePicker.getPendingResultAsync());
}

export const camera = {
  CameraView,
  requestPermission,
  compressPhoto,
  pickPhoto,
  recoverPickedPhoto,
};
