import { ApiError } from '../api/ApiError.js';

export async function fetchPullPage(api, cursor) {
  const page = await api.getJson('/sync/pull', { since: cursor ?? undefined });
  // A Wi-Fi sign-in page or a truncated body also arrives with status 200.
  if (!page?.cursor) {
    throw new ApiError({ code: 'NETWORK', message: 'The pull response has no cursor' });
  }
  return page;
}
