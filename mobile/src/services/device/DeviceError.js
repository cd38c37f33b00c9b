/**
 * A device failure that a screen can explain to the user. `code` is LOCATION_PERMISSION_DENIED,
 * LOCATION_DISABLED, LOCATION_TIMEOUT or DOWNLOAD_FAILED.
 */
export class DeviceError extends Error {
  constructor(code, options) {
    super(`Device operation failed with code ${code}`, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}
