import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from './useWindowLayout';

/** The safe area of a screen inside the tabs, less the edge that the tab bar or rail covers. */
export function useContentInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { navigationKind } = useWindowLayout();
  return navigationKind === 'tabs' ? { ...insets, bottom: 0 } : { ...insets, left: 0 };
}
