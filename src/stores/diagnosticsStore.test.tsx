import {
  clearDiagnostics,
  MAX_DIAGNOSTIC_EVENT_COUNT,
  recordDiagnosticEvent,
  useDiagnosticsStore,
} from './diagnosticsStore';
import { setPreferences } from './preferencesStore';

const getEntries = () => useDiagnosticsStore.getState().entries;

test('nothing is recorded by default', () => {
  recordDiagnosticEvent({ name: 'sync', durationMs: 12 });

  expect(getEntries()).toEqual([]);
});

describe('when enabled', () => {
  beforeEach(() => {
    setPreferences({ isDiagnosticsEnabled: true });
    clearDiagnostics();
  });

  test('a title, URL or recognized text that an event carries does not reach the log', () => {
    const event = {
      name: 'edit',
      errorCode: 'Could not save https://example.test/poster',
      title: 'Autumn poster',
      ocrText: 'Harbor jazz nights',
    } as const;

    recordDiagnosticEvent(event);

    expect(getEntries()).toEqual([
      { time: expect.any(String), name: 'edit', durationMs: null, errorCode: 'other' },
    ]);
  });

  test('the log drops its oldest entries at the limit', () => {
    for (let durationMs = 0; durationMs <= MAX_DIAGNOSTIC_EVENT_COUNT; durationMs += 1) {
      recordDiagnosticEvent({ name: 'sync', durationMs });
    }

    expect(getEntries()).toHaveLength(MAX_DIAGNOSTIC_EVENT_COUNT);
    expect(getEntries().at(-1)?.durationMs).toBe(1);
  });
});
