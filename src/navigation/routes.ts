import { router } from 'expo-router';
import { useEffect } from 'react';

import {
  createCaptureQuery,
  parseCollection,
  type CaptureQuery,
  type Collection,
} from '@/library/collections';
import { searchColorsSchema } from '@/library/inputRules';
import { selectIsLibraryShown, useSessionStore } from '@/stores/sessionStore';

/** A `CaptureQuery` as route parameters. A link from another app can put anything in them. */
type CaptureQueryParams = Partial<Record<keyof CaptureQuery, string>>;

/** The router decodes parameters twice, which would corrupt a `%` in the user's text. */
function encodeText(text: string): string {
  return text.replaceAll('~', '~t').replaceAll('%', '~p');
}

function decodeText(text: string): string {
  return text.replaceAll('~p', '%').replaceAll('~t', '~');
}

function formatQueryParams({ collection, text, colors, order }: CaptureQuery): CaptureQueryParams {
  return {
    collection,
    text: encodeText(text),
    colors: colors.map((color) => color.slice(1)).join('-'),
    order,
  };
}

export function parseQueryParams({
  collection,
  text = '',
  colors,
  order,
}: CaptureQueryParams): CaptureQuery {
  const hexColors = colors?.split('-').map((digits) => `#${digits}`);
  return {
    collection: parseCollection(collection) ?? 'all',
    text: decodeText(text),
    colors: searchColorsSchema.safeParse(hexColors).data ?? [],
    order: order === 'oldest' ? 'oldest' : 'newest',
  };
}

export function openCollection(collection: Collection): void {
  router.navigate({ pathname: '/collection/[collection]', params: { collection } });
}

/** Shows the Search tab with `query` in place of its current search. */
export function openSearch(query: Partial<CaptureQuery> = {}, savedSearchId = ''): void {
  // A new `request` makes the screen adopt the query even when it equals the previous one.
  const request = String(Date.now());
  const params = { ...formatQueryParams(createCaptureQuery(query)), savedSearchId, request };
  router.navigate({ pathname: '/search', params });
}

/** Opens `captureId`, with the other results of `query` beside it. */
export function openViewer(query: CaptureQuery, captureId: string): void {
  router.push({ pathname: '/viewer', params: { ...formatQueryParams(query), captureId } });
}

let isViewerMounted = false;

/** Called by the viewer's route, for `dismissViewer`. */
export function useViewerRegistration(): void {
  useEffect(() => {
    isViewerMounted = true;
    return () => {
      isViewerMounted = false;
    };
  }, []);
}

/**
 * Call before navigating from a toast or sheet that can show above the viewer. iOS would present
 * the next screen as a second modal, which covers toasts and cannot outlive the viewer.
 */
export function dismissViewer(): void {
  if (isViewerMounted) goBack();
}

export function openSignIn(): void {
  dismissViewer();
  router.navigate('/sign-in');
}

/** Shows the library's home, or the Setup guide while there is no library to show. */
export function openFirstScreen(): void {
  router.dismissTo(selectIsLibraryShown(useSessionStore.getState()) ? '/' : '/setup');
}

/** Goes to the first screen when there is no previous one, as after opening a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else openFirstScreen();
}
