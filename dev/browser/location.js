import { DeviceError } from '../../mobile/src/services/device/DeviceError.js';

const FIX_TIMEOUT_MS = 10_000;
const ERROR_CODES = {
  [GeolocationPositionError.PERMISSION_DENIED]: 'LOCATION_PERMISSION_DENIED',
  [GeolocationPositionError.POSITION_UNAVAILABLE]: 'LOCATION_DISABLED',
  [GeolocationPositionError.TIMEOUT]: 'LOCATION_TIMEOUT',
};

async function getPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    const handleError = (cause) => reject(new DeviceError(ERROR_CODES[cause.code], { cause }));
    navigator.geolocation.getCurrentPosition(resolve, handleError, { timeout: FIX_TIMEOUT_MS });
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: false,
  };
}

export const location = { getPosition };
