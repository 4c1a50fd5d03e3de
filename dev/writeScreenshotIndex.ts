// Writes screenshots/index.html, with one row of screenshots for each screen.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCREENSHOT_DIRECTORY = join(__dirname, '../screenshots');

const fileNames = readdirSync(SCREENSHOT_DIRECTORY).filter((fileName) => fileName.endsWith('.png'));
const screenNames = new Set(fileNames.map((fileName) => fileName.split('.')[0]));

const sections = [...screenNames].map((screenName) => {
  const links = fileNames
    .filter((fileName) => fileName.startsWith(`${screenName}.`))
    .map(
      (fileName) =>
        `<a href="${fileName}"><img src="${fileName}" alt="${fileName}" loading="lazy"></a>`,
    );
  return `<h2>${screenName}</h2><div>${links.join('')}</div>`;
});

const indexPath = join(SCREENSHOT_DIRECTORY, 'index.html');
writeFileSync(
  indexPath,
  `<!doctype html><title>Tearsheet screens</title>
<style>
  body { margin: 24px; background: #2a2d36; color: white; font-family: system-ui; }
  div { display: flex; gap: 12px; overflow-x: auto; }
  img { height: 480px; border-radius: 12px; }
</style>
${sections.join('\n')}`,
);
console.log(`${fileNames.length} screenshots: ${indexPath}`);
