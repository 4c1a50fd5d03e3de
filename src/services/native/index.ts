import type { Services } from '../types';
import { nativeClipboard } from './clipboard';
import { nativeConnectivity } from './connectivity';
import { nativeDatabases } from './databases';
import { nativeFiles } from './files';
import { nativeImageDecoder } from './imageDecoder';
import { nativeImagePicker } from './imagePicker';
import { nativeIncomingShares } from './incomingShares';
import { nativeLinking } from './linking';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';

export const nativeServices: Services = {
  databases: nativeDatabases,
  files: nativeFiles,
  secureStorage: nativeSecureStorage,
  clipboard: nativeClipboard,
  sharing: nativeSharing,
  incomingShares: nativeIncomingShares,
  imagePicker: nativeImagePicker,
  imageDecoder: nativeImageDecoder,
  linking: nativeLinking,
  connectivity: nativeConnectivity,
};
