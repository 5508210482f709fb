/** Throws unless `apiUrl` uses HTTPS: a release build never sends tokens or pay in clear text. */
export function requireHttpsUrl(apiUrl: string): string {
  if (!apiUrl.startsWith('https://'))
    throw new Error(`apiUrl in app.json must start with https://, but is "${apiUrl}"`);
  return apiUrl;
}
