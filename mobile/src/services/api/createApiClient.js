import { sendRequest } from './sendRequest.js';

const REFUSED_SESSION_CODES = ['INVALID_TOKEN', 'USER_INACTIVE'];

/**
 * Returns the API client of one signed-in user. A 401 triggers one token refresh, which concurrent
 * requests share. `onRefusal(error)` reports that the server has refused the refresh token.
 */
export function createApiClient(services, initialSession, { onRefusal }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let session = initialSession;
  let runningRefresh = null;
  let runningReplacement = null;

  async function requestAccessToken() {
    await Promise.allSettled([runningReplacement]);
    const data = { refreshToken: session.refreshToken };
    try {
      session = await sendRequest(services, { method: 'post', url: '/auth/refresh', data, signal });
      return session;
    } catch (error) {
      if (REFUSED_SESSION_CODES.includes(error.code)) await onRefusal(error);
      throw error;
    }
  }

  function refreshSession() {
    runningRefresh ??= requestAccessToken().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  function sendWithToken(request) {
    const headers = { ...request.headers, Authorization: `Bearer ${session.accessToken}` };
    return sendRequest(services, { ...request, headers, signal });
  }

  async function sendAuthorized(request) {
    const requestSession = session;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (session === requestSession) await refreshSession();
      return sendWithToken(request);
    }
  }

  /**
   * Sends a `request` that revokes the current tokens and answers with new ones. A refresh waits for
   * it, since the refusal of a revoked token would sign the user out.
   */
  async function replaceSession(request) {
    await refreshSession();
    runningReplacement = sendWithToken(request);
    session = await runningReplacement;
    return session;
  }

  /** Posts `file` (`{ bytes, fileName, mimeType }`) and text `fields` as multipart form data. */
  function postFile(url, { file, fields, ...request }) {
    return services.upload.withFormFile(file, (filePart) => {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) data.append(name, value);
      data.append('file', filePart);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return sendAuthorized({ ...request, method: 'post', url, data, headers });
    });
  }

  return {
    getJson: (url, params) => sendAuthorized({ url, params }),
    getBytes: async (url) =>
      new Uint8Array(await sendAuthorized({ url, responseType: 'arraybuffer' })),
    sendJson: (method, url, data) => sendAuthorized({ method, url, data }),
    postFile,
    refreshSession,
    replaceSession,
    getAccessToken: () => session.accessToken,
    getRefreshToken: () => session.refreshToken,
    /** Fails the running requests and all later ones. */
    abortRequests: () => abortController.abort(),
  };
}
