import { createRequire } from 'node:module';

/** Returns the path of a language's trained data, or throws an error that says how to add it. */
export function resolveLanguageData(language: string): string {
  const packageName = `@tesseract.js-data/${language}`;
  try {
    return createRequire(__filename).resolve(
      `${packageName}/4.0.0_best_int/${language}.traineddata.gz`,
    );
  } catch (error) {
    throw new Error(
      `The language "${language}" is not installed. Use a Tesseract code such as deu, jpn or chi_sim, ` +
        `and add it with: npm install --workspace desktop ${packageName}`,
      { cause: error },
    );
  }
}
