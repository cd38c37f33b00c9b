/**
 * A device failure that a screen can explain to the user. `code` is LOCATION_PERMISSION_DENIED,
 * LOCATION_DISABLED, LOCATION_TIMEOUT or DOWNLOAD_FAILED. `status` is the HTTP status of a download
 * that the server refused.
 */
export class DeviceError extends Error {
  constructor(code, { status, ...options } = {}) {
    super(`Device operation failed with code ${code}`, options);
    this.name = 'DeviceError';
    this.code = code;
    this.status = status;
  }
}
