export type RejectionReason =
  | 'tooLarge'
  | 'tooManyPixels'
  | 'unsupportedFormat'
  /** The file is corrupt, or the app that shared it no longer provides it. */
  | 'unreadable'
  | 'storageFull';

export interface RejectedFile {
  kind: 'rejected';
  fileName: string | null;
  reason: RejectionReason;
}

/** An image that has been copied into the app's storage. */
export interface ImageItem {
  kind: 'image';
  fileName: string | null;
  path: string;
}

export interface LinkItem {
  kind: 'link';
  url: string;
}

/** One file or link that the user shared, pasted or picked. */
export type ImportItem = ImageItem | LinkItem | RejectedFile;

export type ImportOutcome = { kind: 'saved' | 'duplicate'; captureId: string } | RejectedFile;
