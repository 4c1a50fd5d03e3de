// Exports the iOS and Android Hermes bundles, and fails if one holds code from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '..');
// Expo's Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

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
  const sources = readdirSync(directory)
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
