import * as Location from 'expo-location';
import { DeviceError } from './DeviceError.js';

const FIX_TIMEOUT_MS = 30_000;

async function requestFix() {
  try {
    return await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // That Android dialog asks for network location, and declining it fails a GPS-only fix.
      mayShowUserSettingsDialog: false,
    });
  } catch (cause) {
    throw new DeviceError('LOCATION_TIMEOUT', { cause });
  }
}

function requestFixWithTimeout() {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new DeviceError('LOCATION_TIMEOUT')), FIX_TIMEOUT_MS);
  });
  return Promise.race([requestFix(), timeout]).finally(() => clearTimeout(timer));
}

/** Returns the current position, asking for permission if needed. Throws DeviceError. */
async function getPosition() {
  // Checked first, because iOS reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) throw new DeviceError('LOCATION_DISABLED');
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new DeviceError('LOCATION_PERMISSION_DENIED');

  const { coords, mocked } = await requestFixWithTimeout();
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked === true,
  };
}

export const location = { getPosition };
