const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Returns the base URL, without a trailing slash, of the server address that a user typed, or null
 * when `address` is not an HTTP address. Without a scheme it is HTTPS, so that a password is sent
 * unencrypted only on request.
 */
export function parseServerAddress(address: string): string | null {
  const text = address.trim();
  if (/\s/.test(text)) return null;
  let url: URL;
  try {
    url = new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
  if (url.protocol !== 'https:' && url.protocol !== 'http:') return null;
  // An email address typed into the wrong field parses as a user name and a host.
  if (url.username !== '' || url.password !== '') return null;
  return url.origin + url.pathname.replace(/\/+$/, '');
}
