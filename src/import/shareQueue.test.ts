import { randomUUID } from 'node:crypto';

import { createImageDevice, type ImageDevice } from '../../dev/fixtures/imageDevice';
import { createTestImage } from '../../dev/fixtures/images';
import type { ImageItem } from './items';
import { createShareQueue } from './shareQueue';

let device: ImageDevice;

beforeEach(async () => {
  device = await createImageDevice();
});
afterEach(() => device.close());

const launchQueue = () => createShareQueue(device.files, randomUUID);
const buildText = (text: string) => ({ images: [], text });

async function shareImage(queue = launchQueue(), text: string | null = null) {
  const image = await device.provideImage((await createTestImage('#ff0000')).bytes, 'red.png');
  const share = await queue.add({ images: [image], text });
  return { share, path: (share.items[0] as ImageItem).path };
}

test('shares from before and after a kill are each pending once', async () => {
  const first = await launchQueue().add(buildText('https://a.test/'));
  const second = await launchQueue().add(buildText('https://b.test/'));

  expect(await launchQueue().list()).toEqual([first, second]);
});

test('simultaneous shares are all kept', async () => {
  const queue = launchQueue();

  const shares = await Promise.all([
    queue.add(buildText('https://a.test/')),
    queue.add(buildText('https://b.test/')),
  ]);

  expect(await queue.list()).toEqual(shares);
});

test('a shared image outlives the file that the other app provided', async () => {
  const { path } = await shareImage();

  await device.files.delete('other-app');

  expect(await device.files.getByteSize(path)).toBeGreaterThan(0);
});

test('a URL in the caption of an image is not a second item', async () => {
  const { share } = await shareImage(launchQueue(), 'Sent from https://a.test/');

  expect(share.items).toMatchObject([{ kind: 'image' }]);
});

test('a removed share can be restored with its files', async () => {
  const queue = launchQueue();
  const { share, path } = await shareImage(queue);

  await queue.remove(share.id);
  await queue.restore(share);
  await queue.deleteUnusedFiles();

  expect(await queue.list()).toEqual([share]);
  expect(await device.files.getByteSize(path)).not.toBeNull();
});

test('the files of a removed share are deleted once no share is pending', async () => {
  const queue = launchQueue();
  const { share, path } = await shareImage(queue);

  await queue.remove(share.id);
  await queue.deleteUnusedFiles();

  expect(await device.files.getByteSize(path)).toBeNull();
});
