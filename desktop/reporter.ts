import { Presets, SingleBar } from 'cli-progress';

import { FatalError } from './retry';

type Outcome = 'uploaded' | 'duplicate' | 'ignored' | 'recognized' | 'unchanged';

/** Returns a message for the user from anything that was thrown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Counts outcomes. It shows a progress bar for a single run, and a line per image while watching. */
export class Reporter {
  readonly counts = {
    uploaded: 0,
    duplicate: 0,
    ignored: 0,
    recognized: 0,
    unchanged: 0,
    failed: 0,
  };
  private readonly bar: SingleBar | null;
  private taskCount = 0;

  constructor(
    hasProgressBar: boolean,
    private readonly abort: (error: FatalError) => void,
  ) {
    const format = '{bar} {percentage}% | {uploaded} uploaded | {recognized} recognized';
    this.bar = hasProgressBar
      ? new SingleBar(
          {
            format,
            emptyOnZero: true,
            linewrap: true,
            barsize: 30,
            noTTYOutput: true,
            notTTYSchedule: 5000,
          },
          Presets.shades_classic,
        )
      : null;
  }

  /** Wraps `task` so that its outcome is counted and its failure is reported under `name`. */
  track(name: string, task: () => Promise<Outcome>): () => Promise<void> {
    if (this.taskCount++ === 0) this.bar?.start(1, 0, this.counts);
    this.bar?.setTotal(this.taskCount);
    return async () => {
      try {
        const outcome = await task();
        this.counts[outcome]++;
        if (outcome === 'ignored') this.warn(`Ignored ${name}: It is not an image.`);
        if (!this.bar && outcome === 'uploaded') console.log(`Uploaded ${name}`);
        if (!this.bar && outcome === 'recognized') console.log(`Recognized ${name}`);
      } catch (error) {
        if (error instanceof FatalError) this.abort(error);
        else this.reportFailure(name, error);
      }
      this.bar?.increment(1, this.counts);
    };
  }

  reportFailure(name: string, error: unknown): void {
    this.counts.failed++;
    this.warn(`Skipped ${name}: ${getErrorMessage(error)}`);
  }

  warn(message: string): void {
    if (this.bar && process.stderr.isTTY) {
      process.stderr.cursorTo(0);
      process.stderr.clearLine(0);
    }
    console.error(message);
  }

  printSummary(): void {
    this.bar?.stop();
    const { uploaded, duplicate, recognized, ignored, failed } = this.counts;
    console.log(
      `${uploaded} uploaded, ${duplicate} already in the library, ${recognized} recognized, ${ignored} ignored, ${failed} failed.`,
    );
  }
}
