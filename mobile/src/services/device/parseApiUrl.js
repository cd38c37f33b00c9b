/** Returns `urlText` without a trailing slash. Throws unless it is https, or http if `allowsHttp`. */
export function parseApiUrl(urlText, { allowsHttp }) {
  const pattern = allowsHttp ? /^https?:\/\/[^\s/]\S*$/ : /^https:\/\/[^\s/]\S*$/;
  if (!pattern.test(urlText)) {
    const schemes = allowsHttp ? 'http or https' : 'https';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, received '${urlText}'`);
  }
  return urlText.replace(/\/+$/, '');
}
