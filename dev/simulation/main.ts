import { parseArgs } from 'node:util';

import { createTestImage } from '../fixtures/images';
import { startTestServer } from '../testServer';
import { runSimulation } from './run';
import { COLORS } from './world';

function parseCount(name: string, text: string): number {
  if (!/^\d+$/.test(text)) throw new Error(`--${name} must be a whole number, not "${text}"`);
  return Number(text);
}

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, runs: { type: 'string' }, trace: { type: 'boolean' } },
  });
  const firstSeed = parseCount('seed', values.seed ?? '1');
  const runCount = parseCount('runs', values.runs ?? (values.seed ? '1' : '10'));
  const [firstColor, ...otherColors] = COLORS;
  const images = [
    await createTestImage(firstColor),
    ...(await Promise.all(otherColors.map(createTestImage))),
  ] as const;

  const server = await startTestServer();
  let failedCount = 0;
  try {
    for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
      const { problems, trace, editCount } = await runSimulation(server, images, seed);
      const hasFailed = problems.length > 0;
      if (hasFailed) failedCount += 1;
      if (hasFailed || values.trace) console.log(trace.join('\n'));
      console.log(`seed ${seed}: ${editCount} edits, ${hasFailed ? 'FAILED' : 'passed'}`);
      for (const problem of problems) console.log(`PROBLEM ${problem}`);
    }
  } finally {
    await server.close();
  }
  console.log(`${runCount - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runSeeds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
