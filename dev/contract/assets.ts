import { detectImageFormat } from '@/images/format';
import { getThumbRef } from '@/images/renditions';

import { createTestImage } from '../fixtures/images';
import type { ContractContext } from './context';

export function describeAssets(context: ContractContext): void {
  async function uploadImage() {
    const image = await createTestImage('#ff0000');
    await context.api.uploadAsset(image.ref, image.bytes);
    return image;
  }

  describe('assets', () => {
    test('an upload can be repeated, and is returned unchanged and as a thumbnail', async () => {
      await uploadImage();
      const { ref, bytes } = await uploadImage();
      expect(await context.api.downloadAsset(ref)).toEqual(bytes);
      expect(detectImageFormat(await context.api.downloadAsset(getThumbRef(ref)))).not.toBeNull();
    });

    test('other bytes under the same ref get 409', async () => {
      const { ref } = await uploadImage();
      const { bytes } = await createTestImage('#0000ff');
      await expect(context.api.uploadAsset(ref, bytes)).rejects.toMatchObject({
        kind: 'refused',
        status: 409,
      });
    });

    test('bytes that are not an image get 415 and are not stored', async () => {
      await expect(
        context.api.uploadAsset('text', Buffer.from('plain text')),
      ).rejects.toMatchObject({ status: 415 });
      await expect(context.api.downloadAsset('text')).rejects.toMatchObject({
        kind: 'refused',
        status: 404,
      });
    });

    test('a download serves a range, with an ETag and private immutable caching', async () => {
      const { ref, bytes } = await uploadImage();
      const { url, headers } = context.api.getAssetRequest(ref);
      const response = await fetch(url, { headers: { ...headers, Range: 'bytes=1-3' } });
      expect(response.status).toBe(206);
      expect(new Uint8Array(await response.arrayBuffer())).toEqual(bytes.slice(1, 4));
      expect(response.headers.get('ETag')).toBeTruthy();
      expect(response.headers.get('Cache-Control')).toMatch(/private.*immutable/);
    });
  });
}
