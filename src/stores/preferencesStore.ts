import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'black'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const CACHE_BYTE_LIMITS = [500e6, 1e9, 2e9, 5e9, 10e9] as const;

export interface Preferences {
  theme: ThemePreference;
  cacheByteLimit: number;
  keepsFavoritesOffline: boolean;
  isDiagnosticsEnabled: boolean;
  /** The grid's density, as columns more or fewer than the standard count for its width. */
  gridColumnOffset: number;
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  cacheByteLimit: 2e9,
  keepsFavoritesOffline: false,
  isDiagnosticsEnabled: false,
  gridColumnOffset: 0,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // The root layout loads the preferences before it hides the splash screen.
    skipHydration: true,
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
