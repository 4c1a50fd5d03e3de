import path from 'node:path';

import workerpool from 'workerpool';

import type { TextLine } from './recognizeText';

export interface Recognition {
  lines: TextLine[];
  descriptors: string[];
  /** The worker's CPU time for this image, which the load of the machine hardly changes. */
  cpuSeconds: number;
}

export interface RecognitionPool {
  recognize(bytes: Uint8Array): Promise<Recognition>;
  /** Ends the worker processes. A later `recognize` starts new ones. */
  terminate(): Promise<void>;
}

/** Far above the time of any real page, so that only a stuck worker is replaced. */
const TASK_TIMEOUT_MS = 15 * 60_000;

/** Runs recognition in child processes, so that a crash in a decoder fails only its own image. */
export function createRecognitionPool(languages: string[], workerCount: number): RecognitionPool {
  const pool = workerpool.pool(path.join(__dirname, 'worker.ts'), {
    maxWorkers: workerCount,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', 'tsx'], serialization: 'advanced' },
  });
  return {
    recognize: async (bytes) =>
      (await pool
        .exec('recognizeImage', [bytes, languages])
        .timeout(TASK_TIMEOUT_MS)) as Recognition,
    async terminate() {
      await pool.terminate();
    },
  };
}
