import { randomUUID as mockRandomUuid } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
// The package's testing-library entry forces a Reanimated mock that crashes the bottom sheet.
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { Dimensions } from 'react-native';

import sampleLibrary from '@assets/sample/library.json';
import '@/i18n';
import { queryClient } from '@/stores/queryClient';
import { ServicesContext } from '@/stores/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';

import { createNodeServices } from '../dev/standIns/node/services';

jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROUTE_DIRECTORY = join(__dirname, 'app');
const capture = sampleLibrary.captures[0]!;
const canvasBoard = sampleLibrary.boards.find(({ type }) => type === 'canvas')!;

/** Each route file, a URL that it serves, and text that shows once it has rendered. */
const ROUTES = [
  ['setup.tsx', '/setup', 'Install the desktop app'],
  ['sign-in.tsx', '/sign-in', 'Forgot password?'],
  ['reset-password.tsx', '/reset-password', 'Send code'],
  ['+not-found.tsx', '/no-such-screen', 'Nothing here'],
  ['viewer.tsx', `/viewer?captureId=${capture.id}`, capture.title!],
  ['(tabs)/search.tsx', '/search?text=cardamom&request=1', '1 capture'],
  // A link from another app can repeat a parameter.
  ['(tabs)/search.tsx', '/search?text=cardamom&text=other&colors=a&colors=b', '1 capture'],
  ['(tabs)/(library)/index.tsx', '/', 'Moodboard'],
  ['(tabs)/(library)/collection/[collection].tsx', '/collection/inbox', '12 captures'],
  [
    '(tabs)/(library)/collection/[collection].tsx',
    `/collection/board:${canvasBoard.id}`,
    canvasBoard.name,
  ],
  ['(tabs)/(library)/boards.tsx', '/boards', '3 boards'],
  ['(tabs)/(library)/deleted.tsx', '/deleted', 'Recently deleted'],
  ['(tabs)/(library)/saved-searches.tsx', '/saved-searches', 'Onboarding'],
  ['(tabs)/(library)/sites.tsx', '/sites', 'vimeo.com'],
  ['(tabs)/settings/index.tsx', '/settings', 'Exit sample library'],
  ['(tabs)/settings/changes.tsx', '/settings/changes', 'Everything is synced'],
  ['(tabs)/settings/devices.tsx', '/settings/devices', 'Signed in to your account'],
  ['(tabs)/settings/diagnostics.tsx', '/settings/diagnostics', 'Nothing recorded yet'],
  ['(tabs)/settings/licenses.tsx', '/settings/licenses', 'axios'],
] as const;

const rootDirectory = mkdtempSync(join(tmpdir(), 'tearsheet-routes-'));
const services = createNodeServices(rootDirectory);

const measuredViews = new WeakSet();

/** Jest has no layout engine, and the grid, viewer and canvas draw once they know their size. */
function measureNewViews() {
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout,
  );
  for (const view of views.filter((candidate) => !measuredViews.has(candidate))) {
    measuredViews.add(view);
    fireEvent(view, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } },
    });
  }
}

beforeAll(() => {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
});

afterEach(() => {
  queryClient.clear();
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test.each(ROUTES)(
  '%s renders at %s',
  async (_fileName, url, expectedText) => {
    useSessionStore.setState({ isSampleOpen: url !== '/setup' });

    render(
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={getMockContext(ROUTE_DIRECTORY)} location={url} />
        </QueryClientProvider>
      </ServicesContext>,
    );

    await waitFor(
      () => {
        measureNewViews();
        expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
      },
      { timeout: 120_000 },
    );
    // Images that are still loading would otherwise update the tree outside `act`.
    screen.unmount();
  },
  // The first render transforms every module of the app.
  240_000,
);

test('every route file is listed above', () => {
  const fileNames = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'),
  );

  expect(new Set(ROUTES.map(([fileName]) => fileName))).toEqual(new Set(fileNames));
});
