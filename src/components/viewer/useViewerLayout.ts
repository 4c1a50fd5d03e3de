import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/navigation/useWindowLayout';
import { spacing } from '@/theme';
import type { Rect } from '@/utils/geometry';

export const TOP_BAR_HEIGHT = 60;
export const ACTION_BAR_HEIGHT = 62;
const MAX_PANEL_WIDTH = 380;
const MAX_PANEL_SHARE = 0.44;
const DETAILS_SHEET_SHARE = 0.6;

export interface ViewerLayout {
  window: Rect;
  /** The area that an image fits into. */
  bounds: Rect;
  /** The part of the safe area that the bars are laid out in, as distances from the edges. */
  chromeInsets: { top: number; right: number; bottom: number; left: number };
  /** A phone in landscape has no height to spare for a second bar. */
  hasActionsInTopBar: boolean;
  details: { kind: 'panel'; width: number } | { kind: 'sheet'; height: number };
}

interface LayoutState {
  isChromeVisible: boolean;
  isDetailsOpen: boolean;
  isSampling: boolean;
}

export function useViewerLayout({
  isChromeVisible,
  isDetailsOpen,
  isSampling,
}: LayoutState): ViewerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { navigationKind } = useWindowLayout();
  const hasActionsInTopBar = navigationKind === 'rail';
  const details: ViewerLayout['details'] =
    navigationKind === 'tabs'
      ? { kind: 'sheet', height: Math.round(height * DETAILS_SHEET_SHARE) }
      : { kind: 'panel', width: Math.min(MAX_PANEL_WIDTH, width * MAX_PANEL_SHARE) + insets.right };

  const chromeInsets = {
    ...insets,
    right: isDetailsOpen && details.kind === 'panel' ? details.width : insets.right,
    bottom: insets.bottom + spacing.md,
  };
  const top = chromeInsets.top + TOP_BAR_HEIGHT;
  const barSpace = hasActionsInTopBar && !isSampling ? 0 : ACTION_BAR_HEIGHT + spacing.md;
  const bottom =
    isDetailsOpen && details.kind === 'sheet'
      ? details.height + spacing.lg
      : chromeInsets.bottom + barSpace;
  const margin = isDetailsOpen ? spacing.lg : 0;
  const window = { x: 0, y: 0, width, height };
  const boundsBetweenBars = {
    x: chromeInsets.left + margin,
    y: top,
    width: width - chromeInsets.left - chromeInsets.right - 2 * margin,
    height: Math.max(1, height - top - bottom),
  };

  const bounds = isChromeVisible ? boundsBetweenBars : window;
  return { window, bounds, chromeInsets, hasActionsInTopBar, details };
}
