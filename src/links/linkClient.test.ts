import type { RequestListener } from 'node:http';

import { createTestImage } from '../../dev/fixtures/images';
import { buildPage, startTestSite, type TestSite } from '../../dev/fixtures/testSite';
import { createLinkClient, LinkUnreachableError } from './linkClient';

const NO_METADATA = { title: null, coverUrl: null };
let site: TestSite;

beforeEach(async () => {
  site = await startTestSite();
});
afterEach(() => site.close());

function createRedirect(location: string): RequestListener {
  return (_, response) => response.writeHead(302, { location }).end();
}

function createEndlessResponse(chunk: string): RequestListener {
  return (_, response) => {
    const timer = setInterval(() => response.write(chunk), 5);
    response.on('close', () => clearInterval(timer));
  };
}

test('resolves the cover against the URL after a redirect', async () => {
  site.routes.set('/short', createRedirect('/posts/2027/page'));
  site.routes.set('/posts/2027/page', buildPage({ title: 'Dunes', coverUrl: '../a.png' }));

  expect(await createLinkClient().fetchMetadata(`${site.url}/short`)).toEqual({
    title: 'Dunes',
    coverUrl: `${site.url}/posts/a.png`,
  });
});

test('takes nothing from a consent page', async () => {
  site.routes.set('/video', createRedirect('/consent?continue=video'));
  site.routes.set('/consent?continue=video', '<title>Before you continue</title>');

  expect(await createLinkClient().fetchMetadata(`${site.url}/video`)).toEqual(NO_METADATA);
});

test('uses a URL that is an image as its own cover', async () => {
  site.routes.set('/photo', (await createTestImage('#ff0000')).bytes);

  expect((await createLinkClient().fetchMetadata(`${site.url}/photo`)).coverUrl).toBe(
    `${site.url}/photo`,
  );
});

test('leaves out a title that is not UTF-8, and keeps the cover', async () => {
  site.routes.set('/page', Buffer.from(buildPage({ title: 'Café', coverUrl: '/a.png' }), 'latin1'));

  expect(await createLinkClient().fetchMetadata(`${site.url}/page`)).toEqual({
    title: null,
    coverUrl: `${site.url}/a.png`,
  });
});

test('finds no metadata on a missing page', async () => {
  expect(await createLinkClient().fetchMetadata(`${site.url}/missing`)).toEqual(NO_METADATA);
});

test('stops reading an endless response at the size limit', async () => {
  site.routes.set('/endless', createEndlessResponse('x'.repeat(10_000)));

  expect(
    await createLinkClient({ maxByteCount: 1000 }).fetchMetadata(`${site.url}/endless`),
  ).toEqual(NO_METADATA);
});

test('stops reading a slow endless response at the timeout', async () => {
  site.routes.set('/slow', createEndlessResponse('x'));

  await expect(
    createLinkClient({ timeoutMs: 50 }).fetchMetadata(`${site.url}/slow`),
  ).rejects.toThrow(LinkUnreachableError);
});

test('reports a server error as temporary', async () => {
  site.routes.set('/page', (_, response) => response.writeHead(503).end());

  await expect(createLinkClient().fetchMetadata(`${site.url}/page`)).rejects.toThrow(
    LinkUnreachableError,
  );
});
