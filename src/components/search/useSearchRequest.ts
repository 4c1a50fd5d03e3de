import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { parseQueryParams } from '@/navigation/routes';
import { useRouteParams } from '@/navigation/useRouteParams';
import { startSearch, useSearchStore } from '@/stores/searchStore';

/** Adopts the query of each `openSearch` call or link, and focuses the field if that is empty. */
export function useSearchRequest(inputRef: RefObject<TextInput | null>): void {
  const { collection, text, colors, savedSearchId, request } = useRouteParams();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    // Choosing the tab passes no parameters, and keeps the current search.
    if ([collection, text, colors].every((value) => value === undefined)) return;
    const query = parseQueryParams({ collection, text, colors: colors?.toLowerCase() });
    startSearch(query, savedSearchId || null);
  }, [collection, text, colors, savedSearchId, request]);

  useEffect(() => {
    const { inputText, query } = useSearchStore.getState();
    if (isFocused && inputText === '' && query.colors.length === 0) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [inputRef, isFocused, request]);
}
