import { getSiteDomain, parseWebUrl } from './webUrl';

interface VideoSite {
  /** Matches the domain, path and query of a video's page. The first group is the video's id. */
  pattern: RegExp;
  getAppUrl?: (videoId: string, url: URL) => string;
}

function getYouTubeAppUrl(videoId: string, url: URL): string {
  const startTime = url.searchParams.get('t');
  const startParameter = startTime ? `&t=${encodeURIComponent(startTime)}` : '';
  return `vnd.youtube://www.youtube.com/watch?v=${videoId}${startParameter}`;
}

/** Each URL scheme here is also declared in app.json, or the system reports no app for it. */
const VIDEO_SITES: VideoSite[] = [
  {
    pattern: /^(?:youtu\.be\/|youtube\.com\/(?:watch\?(?:.*&)?v=|(?:shorts|embed|live)\/))([\w-]+)/,
    getAppUrl: getYouTubeAppUrl,
  },
  {
    pattern: /^(?:player\.)?vimeo\.com\/(?:video\/|channels\/[\w-]+\/)?(\d+)\/?(?:\?(?!h=)|$)/,
    getAppUrl: (videoId) => `vimeo://app.vimeo.com/videos/${videoId}`,
  },
  {
    pattern: /^tiktok\.com\/@[^/]+\/video\/(\d+)/,
    getAppUrl: (videoId) => `snssdk1233://aweme/detail/${videoId}`,
  },
  {
    pattern: /^twitch\.tv\/videos\/(\d+)/,
    getAppUrl: (videoId) => `twitch://video/v${videoId}`,
  },
  {
    pattern: /^(?:dailymotion\.com\/video|dai\.ly)\/(\w+)/,
    getAppUrl: (videoId) => `dailymotion://video/${videoId}`,
  },
  {
    pattern: /^bilibili\.com\/video\/(\w+)/,
    getAppUrl: (videoId) => `bilibili://video/${videoId}`,
  },
  // Short links, and unlisted videos whose access key the app's URL would drop.
  { pattern: /^(?:v[mt]\.tiktok\.com|clips\.twitch\.tv|(?:player\.)?vimeo\.com(?=.*\/\d))\/(.+)/ },
];

function findVideo(sourceUrl: string): { appUrl: string | null } | null {
  const url = parseWebUrl(sourceUrl);
  if (!url) return null;
  const location = getSiteDomain(url) + url.pathname + url.search;
  for (const { pattern, getAppUrl } of VIDEO_SITES) {
    const videoId = pattern.exec(location)?.[1];
    if (videoId) return { appUrl: getAppUrl?.(videoId, url) ?? null };
  }
  return null;
}

export function isVideoUrl(sourceUrl: string | null): boolean {
  return sourceUrl !== null && findVideo(sourceUrl) !== null;
}

/** Returns the URL that opens a video in its site's app, or null when there is none. */
export function getVideoAppUrl(sourceUrl: string): string | null {
  return findVideo(sourceUrl)?.appUrl ?? null;
}
