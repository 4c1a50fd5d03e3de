import { createTermPattern } from './highlight';
import { foldText, tokenizeQuery } from './tokenizer';

/** Keeps the entries whose name matches `text` by the rules of text search, in their order. */
export function filterByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  text: string,
): Entry[] {
  const patterns = tokenizeQuery(text).map(createTermPattern);
  return entries.filter(({ name }) => {
    const foldedName = foldText(name);
    return patterns.every((pattern) => foldedName.search(pattern) >= 0);
  });
}
