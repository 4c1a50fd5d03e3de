import appConfig from '../../app.json';
import { openLink } from './openLink';
import { getVideoAppUrl, isVideoUrl } from './videoSites';
import { getSiteDomain } from './webUrl';

const APP_URLS = [
  [
    'https://m.youtube.com/watch?list=1&v=a-B_1&t=42',
    'vnd.youtube://www.youtube.com/watch?v=a-B_1&t=42',
  ],
  ['https://youtu.be/abc?si=x', 'vnd.youtube://www.youtube.com/watch?v=abc'],
  ['https://www.youtube.com/shorts/abc', 'vnd.youtube://www.youtube.com/watch?v=abc'],
  ['https://player.vimeo.com/video/123', 'vimeo://app.vimeo.com/videos/123'],
  ['https://www.tiktok.com/@mara/video/123', 'snssdk1233://aweme/detail/123'],
  ['https://www.twitch.tv/videos/123', 'twitch://video/v123'],
  ['https://dai.ly/x8a', 'dailymotion://video/x8a'],
  ['https://www.bilibili.com/video/BV1a/', 'bilibili://video/BV1a'],
];

function createLinking(isAppInstalled: boolean) {
  return { openInApp: jest.fn(async () => isAppInstalled), openInBrowser: jest.fn(async () => {}) };
}

test.each(APP_URLS)('%s has an app URL', (sourceUrl, appUrl) => {
  expect(getVideoAppUrl(sourceUrl)).toBe(appUrl);
});

test('the app config declares every scheme for iOS and Android', () => {
  const schemes = [...new Set(APP_URLS.map(([, appUrl]) => appUrl!.split(':')[0]))];

  expect(appConfig.expo.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(schemes);
  for (const scheme of schemes) {
    expect(JSON.stringify(appConfig.expo.plugins)).toContain(`{"scheme":"${scheme}"}`);
  }
});

test.each([
  'https://youtube.com/@channel',
  'https://vimeo.com.example.test/123',
  'https://notvimeo.com/123',
])('%s is not a video', (url) => {
  expect(isVideoUrl(url)).toBe(false);
});

test('an unlisted video opens in the browser, which keeps its access key', async () => {
  expect(await openLink(createLinking(true), 'https://vimeo.com/123/abcdef')).toBe('browser');
});

test('a video opens in its app when that is installed', async () => {
  const linking = createLinking(true);

  await openLink(linking, 'https://vimeo.com/123');

  expect(linking.openInApp).toHaveBeenCalledWith('vimeo://app.vimeo.com/videos/123');
  expect(linking.openInBrowser).not.toHaveBeenCalled();
});

test('a video opens in the browser when its app is missing', async () => {
  const linking = createLinking(false);

  await openLink(linking, 'https://vimeo.com/123');

  expect(linking.openInBrowser).toHaveBeenCalledWith('https://vimeo.com/123');
});

test.each(['javascript:void(0)', 'tel:123', 'not a URL'])('%j does not open', async (url) => {
  expect(await openLink(createLinking(true), url)).toBe('notWebUrl');
});

test.each([
  ['https://WWW.Example.test:8080/', 'example.test'],
  ['https://m.example.test/', 'example.test'],
  ['https://m.me/', 'm.me'],
])('the site of %s is %s', (url, expectedDomain) => {
  expect(getSiteDomain(new URL(url))).toBe(expectedDomain);
});
