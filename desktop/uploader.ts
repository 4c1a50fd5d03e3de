import path from 'node:path';

import PQueue from 'p-queue';
import { v5 as createUuidV5 } from 'uuid';

import type { CreatePayload } from '@/api/edits';
import { computeBlurhash } from '@/images/blurhash';
import { computePalette } from '@/images/palette';
import { getThumbRef } from '@/images/renditions';
import { truncateTitle } from '@/library/inputRules';

import type { DirectoryBoards } from './boards';
import { decodeForAnalysis, readImageHeader } from './decoding';
import { parseExifDate, readImageFile, type ImageFile } from './imageFile';
import type { RemoteLibrary } from './remoteLibrary';
import type { Reporter } from './reporter';

interface Upload {
  creation: Promise<void>;
  /** Where copies of the image were found. */
  subdirectories: Set<string | undefined>;
}

const UPLOAD_CONCURRENCY = 4;

/** The id depends on the content, so two computers that upload one image create one capture. */
function deriveCaptureId(ref: string): string {
  return createUuidV5(`tearsheet:capture:${ref}`, createUuidV5.URL);
}

function getSubdirectory(relativePath: string): string | undefined {
  return relativePath.split(path.sep).slice(0, -1)[0];
}

/** Turns the files of a directory into pending captures. */
export class Uploader {
  readonly queue = new PQueue({ concurrency: UPLOAD_CONCURRENCY });
  /** The uploads of this run by ref, so that the copies of one image share one capture. */
  private readonly uploads = new Map<string, Upload>();

  constructor(
    private readonly directory: string,
    private readonly library: RemoteLibrary,
    private readonly boards: DirectoryBoards,
    private readonly reporter: Reporter,
  ) {
    library.on('reset', () => this.uploads.clear());
  }

  /** `relativePath` starts in the directory. A newer file is uploaded before a backlog. */
  enqueue(relativePath: string, modifiedAtMs: number): void {
    const task = this.reporter.track(relativePath, () => this.uploadFile(relativePath));
    void this.queue.add(task, { priority: modifiedAtMs });
  }

  private async uploadFile(relativePath: string): Promise<'uploaded' | 'duplicate' | 'ignored'> {
    const file = await readImageFile(path.join(this.directory, relativePath));
    if (file === null) return 'ignored';
    const subdirectory = getSubdirectory(relativePath);
    const upload = this.uploads.get(file.ref);
    if (upload) {
      await upload.creation;
      if (subdirectory !== undefined && !upload.subdirectories.has(subdirectory)) {
        upload.subdirectories.add(subdirectory);
        await this.addToBoard(deriveCaptureId(file.ref), subdirectory);
      }
      return 'duplicate';
    }
    // The boards of an older capture are the user's to arrange in the app.
    if (this.library.assetRefs.has(file.ref)) return 'duplicate';

    const creation = this.createCapture(relativePath, file).catch((error: unknown) => {
      this.uploads.delete(file.ref);
      throw error;
    });
    this.uploads.set(file.ref, { creation, subdirectories: new Set([subdirectory]) });
    await creation;
    return 'uploaded';
  }

  private async addToBoard(entityId: string, subdirectory: string): Promise<void> {
    const boardId = await this.boards.getBoardId(subdirectory);
    // An edit would restore a deleted capture.
    if (boardId === null || this.library.deletedCaptureIds.has(entityId)) return;
    await this.library.push({
      entity: 'capture',
      entityId,
      op: 'update',
      payload: { addBoardIds: [boardId], inInbox: false },
    });
  }

  private async createCapture(
    relativePath: string,
    { bytes, ref, modifiedAt }: ImageFile,
  ): Promise<void> {
    await this.library.uploadAsset(ref, bytes);
    const { exif, ...size } = await readImageHeader(bytes);
    const pixels = await decodeForAnalysis(await this.library.getDecodableImage(ref, bytes));
    const subdirectory = getSubdirectory(relativePath);
    const boardId = subdirectory === undefined ? null : await this.boards.getBoardId(subdirectory);
    const payload: CreatePayload<'capture'> = {
      kind: 'image',
      title: truncateTitle(path.parse(relativePath).name.normalize('NFC')),
      createdAt: ((exif && parseExifDate(exif)) ?? modifiedAt).toISOString(),
      sourceUrl: null,
      siteDomain: null,
      ...size,
      byteSize: bytes.length,
      assetRef: ref,
      thumbRef: getThumbRef(ref),
      blurhash: computeBlurhash(pixels, size),
      palette: computePalette(pixels),
      isFavorite: false,
      inInbox: boardId === null,
      boardIds: boardId === null ? [] : [boardId],
      tagIds: [],
      ocrText: null,
      ocrLineBoxes: null,
      descriptors: [],
      processingState: 'pending',
    };
    await this.library.push({
      entity: 'capture',
      entityId: deriveCaptureId(ref),
      op: 'create',
      payload,
    });
  }
}
