import PQueue from 'p-queue';

import type { UpdatePayload } from '@/api/edits';
import { isReadableRecord } from '@/api/recordValidation';
import type { Capture } from '@/api/records';
import { computeBlurhash } from '@/images/blurhash';
import { computePalette } from '@/images/palette';

import { decodeForAnalysis, readImageHeader } from './decoding';
import type { RecognitionPool } from './recognition/pool';
import type { TextLine } from './recognition/recognizeText';
import type { RemoteLibrary } from './remoteLibrary';
import type { Reporter } from './reporter';

/** The server's limit for `ocrText`. */
const MAX_TEXT_LENGTH = 100_000;

/** Keeps the leading lines that fit the server's limit, with one box for each. */
export function createTextFields(lines: TextLine[]): Pick<Capture, 'ocrText' | 'ocrLineBoxes'> {
  let length = -1;
  const keptLines = lines.filter((line) => (length += line.text.length + 1) <= MAX_TEXT_LENGTH);
  if (keptLines.length === 0) return { ocrText: null, ocrLineBoxes: null };
  return {
    ocrText: keptLines.map((line) => line.text).join('\n'),
    ocrLineBoxes: keptLines.map((line) => line.box),
  };
}

/** Recognizes pending captures, whichever device added them, and sends derived updates only. */
export class Processor {
  readonly queue: PQueue;
  /** The newest version of each capture that waits in the queue. */
  private readonly waitingCaptures = new Map<string, Capture>();
  /** The image of each capture at its last start. The feed can repeat it as pending afterwards. */
  private readonly startedRefs = new Map<string, string | null>();

  constructor(
    private readonly library: RemoteLibrary,
    private readonly pool: RecognitionPool,
    private readonly reporter: Reporter,
    workerCount: number,
  ) {
    // One more than the workers, so that the next image is downloaded while they are busy.
    this.queue = new PQueue({ concurrency: workerCount + 1 });
    library.on('capture', (capture) => this.handleCapture(capture));
    // After a restore from backup, captures that were processed can be pending again.
    library.on('reset', () => this.startedRefs.clear());
  }

  private handleCapture(capture: Capture): void {
    if (this.waitingCaptures.has(capture.id)) this.waitingCaptures.set(capture.id, capture);
    else if (isPending(capture) && this.startedRefs.get(capture.id) !== capture.assetRef)
      this.enqueue(capture);
  }

  /** The newest capture goes first, so one pasted on the phone does not wait for a large import. */
  private enqueue(capture: Capture): void {
    this.waitingCaptures.set(capture.id, capture);
    const task = this.reporter.track(capture.title ?? capture.id, () =>
      this.processCapture(capture.id),
    );
    void this.queue.add(task, { priority: Date.parse(capture.createdAt) });
  }

  private async processCapture(id: string): Promise<'recognized' | 'unchanged'> {
    const capture = this.waitingCaptures.get(id);
    this.waitingCaptures.delete(id);
    if (!capture || !isPending(capture)) return 'unchanged';
    this.startedRefs.set(id, capture.assetRef);

    const payload = {
      ...(await this.deriveFields(capture)),
      processingState: 'processed' as const,
    };
    const record = await this.library.push({
      entity: 'capture',
      entityId: id,
      op: 'update',
      isDerived: true,
      payload,
    });
    // A link can get its cover meanwhile, and this update has just marked that cover as processed.
    if (isReadableRecord('capture', record) && record.assetRef !== capture.assetRef) {
      this.handleCapture({ ...record, processingState: 'pending' });
    }
    return capture.assetRef === null ? 'unchanged' : 'recognized';
  }

  private async deriveFields(capture: Capture): Promise<UpdatePayload<'capture'>> {
    if (capture.assetRef === null) return {};
    const bytes = await this.library.getDecodableImage(capture.assetRef);
    const { lines, descriptors } = await this.pool.recognize(bytes);
    const fields = { ...createTextFields(lines), descriptors };
    if (capture.palette.length > 0 && capture.blurhash !== null) return fields;
    const pixels = await decodeForAnalysis(bytes);
    return {
      ...fields,
      palette: computePalette(pixels),
      blurhash: computeBlurhash(pixels, await readImageHeader(bytes)),
    };
  }
}

function isPending(capture: Capture): boolean {
  return capture.processingState === 'pending' && !capture.deleted;
}
