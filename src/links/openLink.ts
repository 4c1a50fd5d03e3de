import type { LinkingService } from '@/services/types';

import { getVideoAppUrl } from './videoSites';
import { parseWebUrl } from './webUrl';

/** Opens a video in its app if that is installed, and any other http or https URL in the browser. */
export async function openLink(
  linking: LinkingService,
  sourceUrl: string,
): Promise<'app' | 'browser' | 'notWebUrl'> {
  const url = parseWebUrl(sourceUrl);
  if (!url) return 'notWebUrl';
  const appUrl = getVideoAppUrl(sourceUrl);
  if (appUrl && (await linking.openInApp(appUrl))) return 'app';
  await linking.openInBrowser(url.href);
  return 'browser';
}
