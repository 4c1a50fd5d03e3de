import { Skia } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { nativeImageDecoder } from './imageDecoder';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Stands in for the native module with a red image, and records what it is asked to do. */
function installManipulator(originalSize: { width: number; height: number }) {
  const log = {
    resizedWidths: [] as number[],
    liveObjectCount: 0,
    savedFile: new File(Paths.cache, 'saved.png'),
  };
  const release = () => log.liveObjectCount--;

  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = originalSize;
    log.liveObjectCount++;
    async function saveAsync() {
      const surface = Skia.Surface.Make(size.width, size.height)!;
      surface.getCanvas().clear(Skia.Color('red'));
      log.savedFile.write(surface.makeImageSnapshot().encodeToBytes());
      return { uri: log.savedFile.uri };
    }
    return {
      crop() {},
      resize: (nextSize: typeof size) => log.resizedWidths.push((size = nextSize).width),
      async renderAsync() {
        log.liveObjectCount++;
        return { ...size, saveAsync, release };
      },
      release,
    } as never;
  });
  return log;
}

test('decoding returns the original size and the reduced pixels', async () => {
  installManipulator({ width: 400, height: 300 });

  const { pixels, ...size } = await nativeImageDecoder.decode('file:///photo');

  expect(size).toEqual({ width: 400, height: 300 });
  expect([pixels.width, pixels.height, ...pixels.data.slice(0, 4)]).toEqual([
    64, 64, 255, 0, 0, 255,
  ]);
});

test('a large reduction is made in halving steps', async () => {
  const log = installManipulator({ width: 400, height: 300 });

  await nativeImageDecoder.decode('file:///photo');

  expect(log.resizedWidths).toEqual([200, 100, 64]);
});

test('decoding leaves no bitmap and no file behind', async () => {
  const log = installManipulator({ width: 400, height: 300 });

  await nativeImageDecoder.decode('file:///photo');

  expect([log.liveObjectCount, log.savedFile.exists]).toEqual([0, false]);
});
