import PQueue from 'p-queue';

import { ApiError } from '@/api/errors';

import type { LoadOptions, LoadPriority } from './types';

export const MAX_CONCURRENT_LOADS = 6;

const PRIORITY_RANKS: Record<LoadPriority, number> = { prefetch: 0, nearby: 1, visible: 2 };

interface Job {
  id: string;
  rank: number;
  isStarted: boolean;
  callerCount: number;
  controller: AbortController;
  result: Promise<string>;
}

export interface LoadQueue {
  load(ref: string, options: LoadOptions): Promise<string>;
  /** Cancels every load, and resolves once none is running. */
  cancelAll(): Promise<void>;
}

function createCancellation(ref: string): ApiError {
  return new ApiError('cancelled', `Loading ${ref} was cancelled`);
}

/**
 * Runs `loadImage` by priority with bounded concurrency. Callers that ask for the same ref share one
 * job, which has the highest of their priorities and is cancelled when the last of them cancels.
 */
export function createLoadQueue(
  loadImage: (ref: string, signal: AbortSignal) => Promise<string>,
): LoadQueue {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_LOADS });
  const jobs = new Map<string, Job>();
  let jobCount = 0;

  function addJob(ref: string, rank: number): Job {
    const id = String(jobCount++);
    const state = { id, rank, isStarted: false, callerCount: 0, controller: new AbortController() };
    const { signal } = state.controller;

    async function runJob(): Promise<string> {
      state.isStarted = true;
      if (signal.aborted) throw createCancellation(ref);
      return loadImage(ref, signal);
    }

    const result = queue.add(runJob, { id, priority: rank, throwOnTimeout: true }).finally(() => {
      if (jobs.get(ref)?.id === id) jobs.delete(ref);
    });
    const job = Object.assign(state, { result });
    jobs.set(ref, job);
    return job;
  }

  function joinJob(ref: string, rank: number): Job {
    const job = jobs.get(ref) ?? addJob(ref, rank);
    if (rank > job.rank && !job.isStarted) {
      job.rank = rank;
      queue.setPriority(job.id, rank);
    }
    job.callerCount++;
    return job;
  }

  function leaveJob(ref: string, job: Job): void {
    if (--job.callerCount > 0) return;
    if (jobs.get(ref) === job) jobs.delete(ref);
    job.controller.abort();
  }

  return {
    load(ref, { priority = 'visible', signal }) {
      if (signal?.aborted) return Promise.reject(createCancellation(ref));
      const job = joinJob(ref, PRIORITY_RANKS[priority]);
      return new Promise((resolve, reject) => {
        function cancel(): void {
          leaveJob(ref, job);
          reject(createCancellation(ref));
        }
        signal?.addEventListener('abort', cancel);
        void job.result
          .then(resolve, reject)
          .finally(() => signal?.removeEventListener('abort', cancel));
      });
    },

    cancelAll() {
      for (const job of jobs.values()) job.controller.abort();
      return queue.onIdle();
    },
  };
}
