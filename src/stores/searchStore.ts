import { create } from 'zustand';

import { createCaptureQuery, type CaptureQuery } from '@/library/collections';

import { useSessionStore } from './sessionStore';

interface SearchState {
  /** The content of the search field. `query.text` follows it after a debounce. */
  inputText: string;
  /** The latest change was a keystroke, so the last word may be incomplete. */
  isTyping: boolean;
  query: CaptureQuery;
  /** The saved search that `query` started from, which the user can update with it. */
  savedSearchId: string | null;
}

export const useSearchStore = create<SearchState>(() => ({
  inputText: '',
  isTyping: false,
  query: createCaptureQuery(),
  savedSearchId: null,
}));

export function startSearch(query: CaptureQuery, savedSearchId: string | null = null): void {
  useSearchStore.setState({ inputText: query.text, isTyping: false, query, savedSearchId });
}

export function setSearchInputText(inputText: string): void {
  useSearchStore.setState({ inputText, isTyping: true });
}

export function applySearchInputText(): void {
  useSearchStore.setState(({ query, inputText }) => ({ query: { ...query, text: inputText } }));
}

/** Applies `filters`, and whatever is in the search field, to the current query. */
export function refineSearch(filters: Partial<CaptureQuery> = {}): void {
  const { query, inputText, savedSearchId } = useSearchStore.getState();
  startSearch({ ...query, text: inputText, ...filters }, savedSearchId);
}

// One account's search must not show in another's library.
useSessionStore.subscribe(({ library }, previous) => {
  if (library !== previous.library) startSearch(createCaptureQuery());
});
