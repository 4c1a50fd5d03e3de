// Exports the iOS and Android Hermes bundles, and fails if one holds code from dev/ or a worklet
// that would crash on a device.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '..');
// Expo's Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/**
 * React Compiler moves a callback that captures nothing out of its component, as `_temp`. The UI
 * thread cannot call it there, and the browser has no such thread. The group is the worklet's name.
 */
const HOISTED_CALLBACK_PATTERN =
  /function (\w+)\([^)]*\)\{const\{[\w,]*\b_temp\d*\b[\w,]*\}=this\.__closure/;

function checkWorklets(bundlePath: string): void {
  const workletName = HOISTED_CALLBACK_PATTERN.exec(readFileSync(bundlePath, 'latin1'))?.[1];
  if (workletName) {
    throw new Error(
      `The worklet ${workletName} uses a callback that React Compiler hoisted. Move that code into a module-level worklet.`,
    );
  }
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['ios', 'android']) {
  const directory = join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileNames = readdirSync(directory);
  for (const fileName of fileNames.filter((name) => !name.endsWith('.map'))) {
    checkWorklets(join(directory, fileName));
  }
  const sources = fileNames
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources as string[],
    );
  if (!sources.includes('/src/AppRoot.tsx'))
    throw new Error(`The ${platform} bundle lacks src/AppRoot.tsx`);
  const devSources = sources.filter(
    (source) => source.startsWith('/dev/') || source.includes('.test.'),
  );
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
