import { create } from 'zustand';

import { createCaptureQuery, type CaptureQuery } from '@/library/collections';

import { useSessionStore } from './sessionStore';

interface SearchState {
  /** The content of the search field. `query.text` follows it after a debounce. */
  inputText: string;
  query: CaptureQuery;
  /** The saved search that `query` started from, which the user can update with it. */
  savedSearchId: string | null;
}

export const useSearchStore = create<SearchState>(() => ({
  inputText: '',
  query: createCaptureQuery(),
  savedSearchId: null,
}));

export function startSearch(query: CaptureQuery, savedSearchId: string | null = null): void {
  useSearchStore.setState({ inputText: query.text, query, savedSearchId });
}

export function setSearchInputText(inputText: string): void {
  useSearchStore.setState({ inputText });
}

/** Applies `filters`, and whatever is in the search field, to the current query. */
export function refineSearch(filters: Partial<CaptureQuery> = {}): void {
  const state = useSearchStore.getState();
  const query = { ...state.query, text: state.inputText, ...filters };
  const isCleared = query.text.trim() === '' && query.colors.length === 0;
  startSearch(query, isCleared ? null : state.savedSearchId);
}

// One account's search must not show in another's library.
useSessionStore.subscribe(({ library }, previous) => {
  if (library !== previous.library) startSearch(createCaptureQuery());
});
