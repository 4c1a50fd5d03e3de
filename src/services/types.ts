import type { ImageSize, RgbaPixels } from '@/images/pixels';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One open SQLite connection. It does not isolate concurrent callers; `src/db` does. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  open(name: string): Promise<SqlConnection>;
  /** Deletes a closed database. A missing database is not an error. */
  delete(name: string): Promise<void>;
}

export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredByteCount: number, totalByteCount: number) => void;
}

/**
 * The app's private storage. Each `path` is relative to its root, because iOS moves the
 * container on update. Writes create parent directories.
 */
export interface FileService {
  getUri(path: string): string;
  /** Returns null when the file does not exist. */
  getByteSize(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads the start of a local file, in the app's storage or bundled. */
  readUriBytes(uri: string, maxByteCount: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file from outside the app's storage, such as a shared or picked image. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Replaces a file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory. A missing path is not an error. */
  delete(path: string): Promise<void>;
  /** Resolves for every HTTP status; rejects when no response arrives. */
  download(transfer: FileTransfer): Promise<{ status: number }>;
  /** Sends the file as the body of a PUT. Resolves for every HTTP status. */
  upload(transfer: FileTransfer): Promise<{ status: number; body: string }>;
}

export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** An image outside the app's storage. */
export interface ExternalImage {
  uri: string;
  fileName: string | null;
}

export interface IncomingContent {
  images: ExternalImage[];
  text: string | null;
}

export interface ClipboardService {
  /** Reports what can be pasted without triggering the system's paste prompt. */
  getContentKind(): Promise<'image' | 'url' | null>;
  /** Reports changes made while the app is in the foreground. */
  subscribe(listener: () => void): Unsubscribe;
  /** May show the system's paste prompt. Returns empty content when the user declines. */
  readContent(): Promise<IncomingContent>;
  writeImage(uri: string): Promise<void>;
  writeText(text: string): Promise<void>;
}

export interface SharingService {
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface IncomingShareService {
  /** Delivers each share once, including the one that launched the app. */
  subscribe(listener: (content: IncomingContent) => void): Unsubscribe;
}

export interface ImagePickerService {
  /** Returns no images when the user cancels. */
  pickImages(): Promise<ExternalImage[]>;
}

/** A full-width strip of an upright image, in its pixels, and the size to scale it to. */
export interface ImageRegion {
  top: number;
  height: number;
  outputSize: ImageSize;
}

/** Both methods apply the image's orientation, and reject when the file is corrupt. */
export interface ImageDecoderService {
  /** Returns the size of the image, and its sRGB pixels at `getAnalysisSize` of that size. */
  decode(uri: string): Promise<ImageSize & { pixels: RgbaPixels }>;
  /** Returns the region as a file that every image view and Skia decode, with transparency. */
  renderRegion(uri: string, region: ImageRegion): Promise<Uint8Array>;
}

export interface LinkingService {
  /** Returns false when no installed app handles `url`. */
  openInApp(url: string): Promise<boolean>;
  openInBrowser(url: string): Promise<void>;
}

export interface Connectivity {
  isConnected: boolean;
  isUnmetered: boolean;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (connectivity: Connectivity) => void): Unsubscribe;
}

/** The device capabilities that an entry point hands to `AppRoot`. */
export interface Services {
  databases: DatabaseService;
  files: FileService;
  secureStorage: SecureStorageService;
  clipboard: ClipboardService;
  sharing: SharingService;
  incomingShares: IncomingShareService;
  imagePicker: ImagePickerService;
  imageDecoder: ImageDecoderService;
  linking: LinkingService;
  connectivity: ConnectivityService;
}
