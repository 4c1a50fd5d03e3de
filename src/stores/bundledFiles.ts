import { Asset } from 'expo-asset';

/** Concurrent loads share one asset, so that they do not write the same file. */
const assetsByModuleId = new Map<number, Asset>();

/**
 * In an Android release build, `Asset.fromModule` marks an image as downloaded and gives its
 * resource name as `localUri`. A new asset copies the resource to a file.
 */
function createAsset(moduleId: number): Asset {
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  return new Asset({ name, type, hash, uri });
}

/** Returns the URI of a file with the content of a bundled image, which Skia and Share need. */
export async function loadModuleUri(moduleId: number): Promise<string> {
  const asset = assetsByModuleId.get(moduleId) ?? createAsset(moduleId);
  assetsByModuleId.set(moduleId, asset);
  await asset.downloadAsync();
  return asset.localUri ?? asset.uri;
}
