// Writes assets/licenses.json, which Settings shows, from the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const ROOT_DIRECTORY = join(__dirname, '..');

function readLicense(name: string): { name: string; license: string; text: string } {
  const directory = join(ROOT_DIRECTORY, 'node_modules', name);
  const readFile = (fileName: string): string =>
    readFileSync(join(directory, fileName), 'utf8').trim();
  const { license } = JSON.parse(readFile('package.json')) as { license: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    // Joins hard-wrapped lines, so that paragraphs fit a narrow screen.
    .map((fileName) => readFile(fileName).replace(/(?<=\S) *\r?\n *(?=\w)/g, ' '));
  return { name, license, text: texts.join('\n\n') || `${license} License` };
}

const licenses = Object.keys(dependencies).map(readLicense);
writeFileSync(
  join(ROOT_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
