import axios from 'axios';
import { ApiError } from './ApiError.js';

const TIMEOUT_MS = 20_000;

function toApiError({ message, response }) {
  // A proxy or a Wi-Fi sign-in page may answer in the server's place, without its error body.
  const body = response?.data?.error;
  if (body?.code) return new ApiError({ ...body, status: response.status });
  return new ApiError({ code: 'NETWORK', message, status: response?.status });
}

/** Sends an axios `request` to the API. Returns the response body, or throws an ApiError. */
export async function sendRequest({ apiUrl, httpAdapter }, request) {
  try {
    const response = await axios.request({
      baseURL: apiUrl,
      adapter: httpAdapter,
      timeout: TIMEOUT_MS,
      ...request,
    });
    // A proxy's own page or a truncated body also arrives with status 200.
    if (!request.responseType && typeof response.data !== 'object') {
      throw new Error(`The response to ${request.url} is not JSON`);
    }
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}
