import { isShareExtensionUrl } from '@/services/native/shareExtensionUrl';

/** The link that the iOS share extension opens is no route: the app stays where it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isShareExtensionUrl(path)) return path;
  return initial ? '/' : null;
}
