import { create } from 'zustand';

import { useWindowLayout } from './useWindowLayout';

const useSidebarStore = create(() => ({ isCollapsed: false }));

export function toggleSidebar(): void {
  useSidebarStore.setState(({ isCollapsed }) => ({ isCollapsed: !isCollapsed }));
}

/** The tablet's sidebar is permanent in landscape, and collapses to a rail in portrait. */
export function useSidebar(): { isVisible: boolean; isCollapsible: boolean } {
  const { isTabletLayout, isLandscape } = useWindowLayout();
  const isCollapsed = useSidebarStore((state) => state.isCollapsed);
  const isCollapsible = isTabletLayout && !isLandscape;
  return { isVisible: isTabletLayout && !(isCollapsible && isCollapsed), isCollapsible };
}
