/** A failed request. `code` is the server's error code, or NETWORK if no answer came from it. */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }
}
