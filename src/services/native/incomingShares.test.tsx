import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { nativeIncomingShares } from './incomingShares';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'tearsheetShareKey',
  ShareIntentModule: {
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  },
}));

const SHARE_URL = 'tearsheet://dataUrl=tearsheetShareKey?nonce=1#media';
const shareIntents = jest.mocked(ShareIntentModule!);

beforeEach(() => jest.clearAllMocks());

function subscribe(launchUrl: string | null = null) {
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launchUrl);
  const listener = jest.fn();
  nativeIncomingShares.subscribe(listener);
  return listener;
}

function emitEvent(eventName: string, value: unknown) {
  shareIntents.addListener.mock.calls.find(([name]) => name === eventName)![1]({ value } as never);
}

test('the share that launched the app is requested', () => {
  const launchUrl = Platform.OS === 'ios' ? SHARE_URL : null;

  subscribe(launchUrl);

  expect(shareIntents.getShareIntent.mock.calls).toEqual([[launchUrl ?? '']]);
});

test('a share extension link that reaches the running app is requested', () => {
  subscribe();

  jest.mocked(Linking.addEventListener).mock.calls[0]![1]({ url: SHARE_URL });

  expect(shareIntents.getShareIntent).toHaveBeenLastCalledWith(SHARE_URL);
});

test('a delivered share is cleared, so that a reload does not repeat it', () => {
  subscribe();

  emitEvent('onChange', { text: 'https://example.test' });

  expect(shareIntents.clearShareIntent).toHaveBeenCalledWith('tearsheetShareKey');
});

test.each([
  [
    'Android files with one name, by their own URIs',
    {
      files: [1, 2].map((id) => ({
        contentUri: `content://media/${id}`,
        filePath: '/cache/a.png',
        fileName: 'a.png',
      })),
    },
    {
      text: null,
      images: [1, 2].map((id) => ({ uri: `content://media/${id}`, fileName: 'a.png' })),
    },
  ],
  [
    'one Android file, whose array has a stray second element',
    {
      files: [
        { contentUri: 'content://media/1', fileName: null, mimeType: null },
        ['type', 'file'],
      ],
    },
    { text: null, images: [{ uri: 'content://media/1', fileName: null }] },
  ],
  [
    'iOS files',
    '{ "files": [{"path":"file:///group/1.heic","fileName":"IMG_1.HEIC","type":0}], "type": "media" }',
    { text: null, images: [{ uri: 'file:///group/1.heic', fileName: 'IMG_1.HEIC' }] },
  ],
  [
    'an iOS URL with a comma',
    '{ "weburls": [{"url":"https://example.test/a,120.html","meta":""}], "type": "weburl" }',
    { text: 'https://example.test/a,120.html', images: [] },
  ],
  ['Android text that is missing', { text: null, type: 'text' }, { text: null, images: [] }],
])('reads %s', (_, payload, expectedContent) => {
  const listener = subscribe();

  emitEvent('onChange', payload);

  expect(listener.mock.calls).toEqual([[expectedContent]]);
});

test('an Android share without a file arrives as empty, so that the user is told', () => {
  const listener = subscribe();

  emitEvent('onError', 'empty uri for file sharing: android.intent.action.SEND');

  expect(listener.mock.calls).toEqual([[{ text: null, images: [] }]]);
});

test.each([
  [SHARE_URL, true, '/'],
  [SHARE_URL, false, null],
  ['tearsheet://search', false, 'tearsheet://search'],
])('the system path %s (initial: %s) routes to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
