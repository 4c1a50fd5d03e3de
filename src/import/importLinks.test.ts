import {
  CELLULAR,
  createImageDevice,
  type ImageDevice,
  OFFLINE,
} from '../../dev/fixtures/imageDevice';
import { createTestImage } from '../../dev/fixtures/images';
import { buildBoard } from '../../dev/fixtures/records';
import { buildPage, startTestSite, type TestSite } from '../../dev/fixtures/testSite';

let device: ImageDevice;
let site: TestSite;

beforeEach(async () => {
  device = await createImageDevice({ records: { board: [buildBoard('moodboard')] } });
  site = await startTestSite();
  site.routes.set('/page', buildPage({ title: 'Dunes', coverUrl: '/cover' }));
  site.routes.set('/cover', (await createTestImage('#ff0000')).bytes);
});
afterEach(() => Promise.all([device.close(), site.close()]));

const shareLink = (path = '/page') => device.importContent({ text: `Look: ${site.url}${path}` });

async function getLinkAfterFetch() {
  await device.importer.waitUntilIdle();
  return (await device.listAllCaptures())[0]!;
}

test('a link is saved before its site has answered', async () => {
  site.routes.set('/page', () => {});

  await shareLink();

  expect(await device.listAllCaptures()).toMatchObject([
    { kind: 'link', sourceUrl: `${site.url}/page`, siteDomain: '127.0.0.1', assetRef: null },
  ]);
});

test('a link gets the title, cover and palette of its page', async () => {
  await shareLink();

  const link = await getLinkAfterFetch();

  expect(link).toMatchObject({ title: 'Dunes', palette: [{ hex: '#ff0000', weight: 1 }] });
  expect(device.imageCache.getCachedUri(link.assetRef!)).not.toBeNull();
});

test('the requests carry no credentials', async () => {
  await shareLink();
  await getLinkAfterFetch();

  expect(site.requests.map(({ headers }) => headers.authorization ?? headers.cookie)).toEqual([
    undefined,
    undefined,
  ]);
});

test('the shared URL is kept after a redirect', async () => {
  site.routes.set('/short', (_, response) => response.writeHead(302, { location: '/page' }).end());

  await shareLink('/short');

  expect(await getLinkAfterFetch()).toMatchObject({
    title: 'Dunes',
    sourceUrl: `${site.url}/short`,
  });
});

test('URLs that differ after a comma are two links', async () => {
  await shareLink('/a,120.html');
  await shareLink('/a,121.html');

  expect(await device.listIds()).toHaveLength(2);
});

test('a link that is already in the library gets the chosen board', async () => {
  await shareLink();

  const outcomes = await device.importContent(
    { text: `${site.url}/page` },
    { boardId: 'moodboard' },
  );

  expect(outcomes).toMatchObject([{ kind: 'duplicate' }]);
  expect(await device.listAllCaptures()).toMatchObject([
    { boardIds: ['moodboard'], inInbox: false },
  ]);
});

test('a cover that is not an image leaves the title and no cover', async () => {
  site.routes.set('/cover', '<html>Hotlinking is not allowed</html>');

  await shareLink();

  expect(await getLinkAfterFetch()).toMatchObject({ title: 'Dunes', assetRef: null });
});

test('a link saved offline gets its cover on reconnection, also after a restart', async () => {
  device.setConnectivity(OFFLINE);
  await shareLink();
  await device.restart();
  expect(site.requests).toEqual([]);

  device.setConnectivity(CELLULAR);

  expect((await getLinkAfterFetch()).assetRef).not.toBeNull();
});

test('a title that the user typed in the meantime is kept', async () => {
  device.setConnectivity(OFFLINE);
  await shareLink();
  await device.commands.renameCapture((await getLinkAfterFetch()).id, 'Mine');

  device.setConnectivity(CELLULAR);

  expect(await getLinkAfterFetch()).toMatchObject({ title: 'Mine', assetRef: expect.any(String) });
});

test.each([
  [404, 1],
  [503, 8],
])('a page that answers %i is requested %i times in all', async (status, expectedCount) => {
  site.routes.set('/page', (_, response) => response.writeHead(status).end());
  await shareLink();

  for (let launchIndex = 0; launchIndex < 10; launchIndex++) {
    await device.importer.waitUntilIdle();
    await device.restart();
  }

  expect(site.requests).toHaveLength(expectedCount);
});

test('simultaneous imports of one link save it once', async () => {
  const items = [{ kind: 'link', url: `${site.url}/page` }] as const;
  const importLink = () => device.importer.importItems(items, { boardId: null, tagNames: [] });

  await Promise.all([importLink(), importLink()]);

  expect(await device.listIds()).toHaveLength(1);
});
