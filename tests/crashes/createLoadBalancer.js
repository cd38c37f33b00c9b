import axios from 'axios';

const sendOverHttp = axios.getAdapter('http');

/**
 * Returns an axios adapter that sends each request to the next of `urls`, whether or not that server
 * is up. It keeps every push result, and counts the pushes in flight.
 */
export function createLoadBalancer(urls) {
  const pushResults = [];
  const runningPushes = new Set();
  let requestCount = 0;
  let answerCount = 0;

  async function httpAdapter(config) {
    requestCount += 1;
    const request = { ...config, baseURL: urls[requestCount % urls.length], proxy: false };
    if (request.url !== '/sync/push') return sendOverHttp(request);

    runningPushes.add(request);
    try {
      const response = await sendOverHttp(request);
      pushResults.push(...JSON.parse(response.data).results);
      answerCount += 1;
      return response;
    } finally {
      runningPushes.delete(request);
    }
  }

  const countRunningPushes = (serverUrls) =>
    [...runningPushes].filter((request) => serverUrls.includes(request.baseURL)).length;

  return { httpAdapter, pushResults, countRunningPushes, getAnswerCount: () => answerCount };
}
