import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { usePreferencesStore } from './preferencesStore';

export const MAX_DIAGNOSTIC_EVENT_COUNT = 200;

export interface DiagnosticEvent {
  name: 'launch' | 'sync' | 'edit' | 'crash';
  durationMs?: number;
  errorCode?: string | null;
}

export interface DiagnosticEntry extends Required<Pick<DiagnosticEvent, 'name' | 'errorCode'>> {
  time: string;
  durationMs: number | null;
}

/** The local log, newest first. It leaves the device only when the user shares it. */
export const useDiagnosticsStore = create<{ entries: DiagnosticEntry[] }>()(
  persist(() => ({ entries: [] as DiagnosticEntry[] }), {
    name: 'diagnostics',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Copies field by field, so that nothing else that `event` carries can reach the log. */
export function recordDiagnosticEvent({
  name,
  durationMs,
  errorCode = null,
}: DiagnosticEvent): void {
  if (!usePreferencesStore.getState().isDiagnosticsEnabled) return;
  const isIdentifier = errorCode === null || /^\w{1,40}$/.test(errorCode);
  const entry = {
    time: new Date().toISOString(),
    name,
    durationMs: durationMs === undefined ? null : Math.round(durationMs),
    errorCode: isIdentifier ? errorCode : 'other',
  };
  useDiagnosticsStore.setState(({ entries }) => ({
    entries: [entry, ...entries].slice(0, MAX_DIAGNOSTIC_EVENT_COUNT),
  }));
}

export function clearDiagnostics(): void {
  useDiagnosticsStore.setState({ entries: [] });
}
