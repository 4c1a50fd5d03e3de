import { useTranslation } from 'react-i18next';

import {
  getCollectionBoardId,
  getCollectionSiteDomain,
  type BuiltInCollection,
  type CaptureQuery,
  type Collection,
} from '@/library/collections';
import { listBoards } from '@/library/queries/boards';
import { splitWords } from '@/library/searchQueries';
import { useLibraryQuery } from '@/stores/libraryQuery';

import { describeColor } from './colors/searchColors';

interface SearchDescriptions {
  describeScope: (collection: Collection) => string;
  /** Returns, for example, "poster, Red, Black in Moodboard". */
  describeSearch: (query: CaptureQuery) => string;
}

export function useSearchDescriptions(): SearchDescriptions {
  const { t } = useTranslation();
  const boards = useLibraryQuery({
    key: ['searchScopes'],
    read: listBoards,
    topics: ['board'],
  }).data;

  function describeScope(collection: Collection): string {
    const boardId = getCollectionBoardId(collection);
    if (boardId === null) {
      return (
        getCollectionSiteDomain(collection) ??
        t(`common.collections.${collection as BuiltInCollection}`)
      );
    }
    if (!boards) return '';
    return boards.find(({ id }) => id === boardId)?.name ?? t('search.missingBoard');
  }

  function describeSearch({ collection, text, colors }: CaptureQuery): string {
    const filters = [splitWords(text).join(' '), ...new Set(colors.map(describeColor))]
      .filter((part) => part !== '')
      .join(', ');
    if (filters === '') return describeScope(collection);
    if (collection === 'all') return filters;
    return t('search.inScope', { filters, scope: describeScope(collection) });
  }

  return { describeScope, describeSearch };
}
