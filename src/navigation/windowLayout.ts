import type { Size } from '@/utils/geometry';

/** The shorter side, in dp, from which a window or screen counts as a tablet's. */
const TABLET_MIN_SIDE = 600;

export interface WindowLayout {
  isTabletLayout: boolean;
  isLandscape: boolean;
  navigationKind: 'tabs' | 'rail' | 'sidebar';
}

export function isTabletSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

export function getWindowLayout(windowSize: Size): WindowLayout {
  const isTabletLayout = isTabletSize(windowSize);
  const isLandscape = windowSize.width > windowSize.height;
  const phoneNavigationKind = isLandscape ? 'rail' : 'tabs';
  return {
    isTabletLayout,
    isLandscape,
    navigationKind: isTabletLayout ? 'sidebar' : phoneNavigationKind,
  };
}
