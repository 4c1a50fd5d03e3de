import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '@/i18n';
import { createCaptureQuery } from '@/library/collections';
import type { OpenLibrary } from '@/session/openLibrary';
import { queryClient } from '@/stores/queryClient';
import { useSessionStore } from '@/stores/sessionStore';

import { openTestLibrary } from '../../../dev/fixtures/library';
import { buildCapture } from '../../../dev/fixtures/records';
import { CaptureGrid } from './CaptureGrid';
import type { TilePartProps } from './tileParts';

jest.mock('expo-router', () => {
  const navigation = { getState: () => ({ type: 'stack' }), getParent: () => undefined };
  return { useFocusEffect: jest.fn(), useIsFocused: () => true, useNavigation: () => navigation };
});

const TileContent = jest.fn((_props: TilePartProps) => null);
const listRenderedIds = () => TileContent.mock.calls.map(([{ tile }]) => tile.id);

async function renderGrid() {
  const capture = ['Arch', 'Bridge', 'Canal', 'Dome'].map((id) => buildCapture(id, { title: id }));
  const { database, commands } = await openTestLibrary({ capture });
  useSessionStore.setState({ library: { instanceId: 'test', database, commands } as OpenLibrary });
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <CaptureGrid query={createCaptureQuery()} emptyState={null} TileContent={TileContent} />
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  const layout = { x: 0, y: 0, width: 400, height: 900 };
  fireEvent(screen.getByTestId('grid-frame'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText('Arch');
  return commands;
}

afterEach(() => queryClient.clear());

test('favoriting one capture renders one tile', async () => {
  const commands = await renderGrid();
  TileContent.mockClear();

  await act(() => commands.setFavorite(['Bridge'], true));
  await screen.findByLabelText('Bridge, favorite');

  expect(listRenderedIds()).toEqual(['Bridge']);
});

test('selecting a further capture renders one tile', async () => {
  await renderGrid();
  fireEvent(screen.getByLabelText('Arch'), 'longPress');
  TileContent.mockClear();

  fireEvent.press(screen.getByLabelText('Canal'));

  expect(screen.getByLabelText('Canal')).toBeSelected();
  expect(listRenderedIds()).toEqual(['Canal']);
});
