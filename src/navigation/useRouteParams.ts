import { useLocalSearchParams } from 'expo-router';

/** Returns the first value of each parameter. A link from another app can omit or repeat any. */
export function useRouteParams(): Partial<Record<string, string>> {
  const entries = Object.entries(useLocalSearchParams()).map(([name, value]) => [
    name,
    Array.isArray(value) ? value[0] : (value ?? undefined),
  ]);
  return Object.fromEntries(entries);
}
