import { useFocusEffect, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { Topic } from '@/db/database';
import type { CaptureQuery } from '@/library/collections';
import { useOpenLibrary } from '@/stores/sessionStore';

import { deactivateGrid } from '../gridRegistry';
import { createPager, type PagerState } from '../paging/pager';
import { createScroller, type Scroller } from './scroller';

/** Tags are part of text search, and the queue tells which captures wait to upload. */
const TILE_TOPICS: readonly Topic[] = ['capture', 'tag', 'queue'];

interface ScrollerState extends Pick<PagerState, 'window' | 'hasFailed'> {
  scroller: Scroller;
  reload: () => void;
}

/** Loads the results of `query`, and keeps those near the viewport current. */
export function useScroller(query: CaptureQuery): ScrollerState {
  const { database } = useOpenLibrary();
  const [pager] = useState(() => createPager(database));
  const [scroller] = useState(() => createScroller(database, pager));
  const { window, hasFailed } = useStore(pager.store);

  const reload = (): void => void pager.show(query, 0);
  const handleQueryChange = useEffectEvent(reload);
  const queryKey = JSON.stringify(query);
  useEffect(() => handleQueryChange(), [queryKey]);

  useEffect(
    () =>
      database.subscribe((topics) => {
        if (TILE_TOPICS.some((topic) => topics.has(topic))) scroller.refresh();
      }),
    [database, scroller],
  );

  useFocusEffect(useCallback(() => deactivateGrid(scroller), [scroller]));
  useEffect(() => () => scroller.setViewport(null), [scroller]);
  useScrollToTopOnTabPress(scroller);

  return { scroller, window, hasFailed, reload };
}

type TabNavigation = BottomTabNavigationProp<Record<string, undefined>>;

/** The first press of the active tab scrolls to the top, and only the next one leaves the screen. */
function useScrollToTopOnTabPress(scroller: Scroller): void {
  const navigation = useNavigation<TabNavigation>();
  useEffect(() => {
    const isInTabs = navigation.getState().type === 'tab';
    const tabNavigation = isInTabs ? navigation : navigation.getParent<TabNavigation | undefined>();
    return tabNavigation?.addListener('tabPress', (event) => {
      const offset = scroller.getViewport()?.list.getAbsoluteLastScrollOffset() ?? 0;
      if (!navigation.isFocused() || offset < 1) return;
      event.preventDefault();
      scroller.scrollToIndex(0);
    });
  }, [navigation, scroller]);
}
