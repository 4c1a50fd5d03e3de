import { foldText, tokenizeQuery } from '@/search/tokenizer';

import { getCollectionSiteDomain, type CaptureQuery } from './collections';

/** Returns the words of `text` as the user typed them. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** Two queries have the same key when they differ only in case, accents, spacing or color order. */
export function getSearchKey({ collection, text, colors }: CaptureQuery): string {
  const sortedColors = colors.map((color) => color.toLowerCase()).sort();
  return JSON.stringify([collection, splitWords(foldText(text)), sortedColors]);
}

/** A site is a filter in its own right. Any other collection only limits a search. */
export function hasSearchFilters({ collection, text, colors }: CaptureQuery): boolean {
  return (
    colors.length > 0 ||
    tokenizeQuery(text).length > 0 ||
    getCollectionSiteDomain(collection) !== null
  );
}
