import { filterByName } from '@/search/suggestions';
import { foldText, tokenizeQuery } from '@/search/tokenizer';

import type { CaptureQuery } from './collections';
import type { NamedCount } from './queries/facets';
import { splitWords } from './searchQueries';

export type SuggestionKind = 'tag' | 'site' | 'descriptor';

/** The names that the library's captures carry, each list most used first. */
export type SearchVocabulary = Record<SuggestionKind, NamedCount[]>;

export interface Suggestion {
  kind: SuggestionKind;
  name: string;
  /** The query after the suggestion is accepted. */
  query: CaptureQuery;
}

const KINDS = ['tag', 'site', 'descriptor'] as const;
const MAX_COUNT_PER_KIND = 4;
/** The number of words at the end of the text that one suggestion can complete. */
const MAX_COMPLETED_WORD_COUNT = 2;

/** Completes the end of the query's text. A site becomes the scope, so that it matches exactly. */
export function listSuggestions(vocabulary: SearchVocabulary, query: CaptureQuery): Suggestion[] {
  const words = splitWords(query.text);
  for (let count = Math.min(words.length, MAX_COMPLETED_WORD_COUNT); count > 0; count -= 1) {
    const suggestions = completeWords(
      vocabulary,
      query,
      words.slice(0, -count),
      words.slice(-count),
    );
    if (suggestions.length > 0) return suggestions;
  }
  return [];
}

function completeWords(
  vocabulary: SearchVocabulary,
  query: CaptureQuery,
  keptWords: string[],
  lastWords: string[],
): Suggestion[] {
  const prefix = lastWords.join(' ');
  if (tokenizeQuery(prefix).length === 0) return [];
  const suggestions = KINDS.flatMap((kind) =>
    filterByName(vocabulary[kind], prefix)
      .slice(0, MAX_COUNT_PER_KIND)
      .map(({ name }): Suggestion => {
        const filters: Partial<CaptureQuery> =
          kind === 'site'
            ? { collection: `site:${name}`, text: keptWords.join(' ') }
            : { text: [...keptWords, name].join(' ') };
        return { kind, name, query: { ...query, ...filters } };
      }),
  );
  const typedText = foldText(splitWords(query.text).join(' '));
  return suggestions.filter(
    (suggestion) => suggestion.kind === 'site' || !typedText.endsWith(foldText(suggestion.name)),
  );
}
