import { sampleImages } from '@assets/sample/images';
import sampleLibrary from '@assets/sample/library.json';

import { createBundledImageSource } from '@/images/cache/bundledImages';
import type { ImageSource } from '@/images/cache/types';
import type { RecordsByEntity } from '@/library/loadRecords';

export function getSampleContent(loadModuleUri: (moduleId: number) => Promise<string>): {
  records: RecordsByEntity;
  images: ImageSource;
} {
  // TypeScript widens the enumerations of a JSON import to `string`.
  const records = {
    board: sampleLibrary.boards,
    tag: sampleLibrary.tags,
    savedSearch: sampleLibrary.savedSearches,
    capture: sampleLibrary.captures,
    canvasItem: sampleLibrary.canvasItems,
  } as RecordsByEntity;
  return { records, images: createBundledImageSource(sampleImages, loadModuleUri) };
}
