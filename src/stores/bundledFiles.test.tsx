import { Asset } from 'expo-asset';

import { loadModuleUri } from './bundledFiles';

test('copies an image to a file although an Android release build marks it as downloaded', async () => {
  const resource = new Asset({ name: 'dunes', type: 'webp', uri: 'assets_sample_dunes' });
  Object.assign(resource, { downloaded: true, localUri: resource.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(resource);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (!this.downloaded) this.localUri = `file:///cache/${this.uri}.${this.type}`;
    return this;
  });

  expect(await loadModuleUri(1)).toBe('file:///cache/assets_sample_dunes.webp');
});
