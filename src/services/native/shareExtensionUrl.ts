/** Reports whether `url` is the link with which the iOS share extension opens the app. */
export function isShareExtensionUrl(url: string): boolean {
  return url.includes('dataUrl=');
}
