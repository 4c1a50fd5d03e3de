import { act, renderHook } from '@testing-library/react-native';

import type { ImageSource } from '@/images/cache/types';
import type { OpenLibrary } from '@/session/openLibrary';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useAssetUri } from './useAssetUri';

/** Renders the hook for the ref `a`, over an image source whose loads the test settles. */
function renderAssetUri(cachedRefs: string[] = []) {
  const listeners = new Set<() => void>();
  const loads: { signal?: AbortSignal; succeed(): void; fail(): void }[] = [];
  const images: ImageSource = {
    getCachedUri: (ref) => (cachedRefs.includes(ref) ? `file:///${ref}` : null),
    getUploadProgress: () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: (ref, options) =>
      new Promise((resolve, reject) => {
        function succeed() {
          cachedRefs.push(ref);
          listeners.forEach((listener) => listener());
          resolve(`file:///${ref}`);
        }
        loads.push({
          signal: options?.signal,
          succeed,
          fail: () => reject(new Error('unreachable')),
        });
      }),
  };
  useSessionStore.setState({ library: { images } as OpenLibrary });
  return { loads, ...renderHook((ref: string) => useAssetUri(ref), { initialProps: 'a' }) };
}

beforeEach(() => useConnectivityStore.setState({ isConnected: true }));

test('a cached image is ready without a load', () => {
  const { result, loads } = renderAssetUri(['a']);

  expect(result.current).toEqual({ state: 'ready', uri: 'file:///a' });
  expect(loads).toEqual([]);
});

test('a recycled cell does not show its previous image', () => {
  const { result, rerender } = renderAssetUri(['a']);

  rerender('b');

  expect(result.current).toEqual({ state: 'loading', uri: null });
});

test('a recycled cell cancels its previous load', () => {
  const { rerender, loads } = renderAssetUri();

  rerender('b');

  expect(loads.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
});

test('an image that is unavailable offline loads on reconnection', async () => {
  useConnectivityStore.setState({ isConnected: false });
  const { result, loads } = renderAssetUri();
  await act(async () => loads[0]!.fail());
  expect(result.current.state).toBe('unavailable');

  act(() => useConnectivityStore.setState({ isConnected: true }));
  await act(async () => loads[1]!.succeed());

  expect(result.current.state).toBe('ready');
});
