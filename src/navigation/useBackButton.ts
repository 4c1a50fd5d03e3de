import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isActive`, Android's back button calls `onBack` instead of leaving the screen. Of several
 * callers, the one that became active last receives the press.
 */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  // Subscribing again for a new `onBack` would move this caller ahead of the others.
  const handlePress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isActive]);
}
