import path from 'node:path';

export const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
export const SAMPLE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'sample');
export const LIBRARY_PATH = path.join(SAMPLE_DIRECTORY, 'library.json');

export function getImagePath(name: string): string {
  return path.join(SAMPLE_DIRECTORY, `${name}.webp`);
}
