/** Returns null unless `text` is an absolute http or https URL, or resolves to one from `base`. */
export function parseWebUrl(text: string, base?: string): URL | null {
  try {
    const url = new URL(text, base);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}

/** Returns the lowercase host without `www.` or `m.`. */
export function getSiteDomain(url: URL): string {
  return url.hostname.toLowerCase().replace(/^(www|m)\.(?=.+\.)/, '');
}
