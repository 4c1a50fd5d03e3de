import { runClient } from './client';
import { parseOptions } from './options';
import { getErrorMessage, Reporter } from './reporter';
import { openSession } from './session';

/** The status of a process that SIGINT ended, by the convention of shells. */
const INTERRUPTED_STATUS = 130;

/** Resolves with the exit status. */
async function runCommand(): Promise<number> {
  const options = parseOptions(process.argv.slice(2));
  const api = await openSession(options);
  const reporter = new Reporter(options.once, endRun);

  // Work in progress needs no cleanup: the server holds all state, and the next run continues.
  function endRun(error: unknown): never {
    reporter.warn(getErrorMessage(error));
    reporter.printSummary();
    process.exit(1);
  }
  process.on('SIGINT', () => {
    reporter.printSummary();
    process.exit(options.once ? INTERRUPTED_STATUS : 0);
  });

  await runClient(api, options, reporter).catch(endRun);
  reporter.printSummary();
  return reporter.counts.failed > 0 ? 1 : 0;
}

runCommand().then(
  (status) => process.exit(status),
  (error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  },
);
