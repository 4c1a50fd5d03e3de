import { createTermFinder } from './highlight';
import { tokenizeQuery } from './tokenizer';

/** Keeps the entries whose name matches `text` by the rules of text search, in their order. */
export function filterByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  text: string,
): Entry[] {
  const finders = tokenizeQuery(text).map((term) => createTermFinder([term]));
  return entries.filter(({ name }) => finders.every((findTerm) => findTerm(name).length > 0));
}
