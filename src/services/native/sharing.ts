import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';
import { prepareTarget } from './files';

export const nativeSharing: SharingService = {
  // The receiving app takes the name, and on iOS the type, from the path, so a copy is shared. It
  // may still be reading after the sheet has closed, so the copy stays until the next share.
  async shareFile({ uri, fileName, mimeType }) {
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    const copy = prepareTarget(new File(directory, fileName));
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
