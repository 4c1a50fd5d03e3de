import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
});

afterEach(() => jest.restoreAllMocks());

function renderBackButton(onBack: () => void) {
  return renderHook((props: { onBack: () => void }) => useBackButton(true, props.onBack), {
    initialProps: { onBack },
  });
}

/** Android calls the newest listener first. */
function pressBack() {
  listeners.at(-1)?.({ type: 'hardwareBackPress', timeStamp: 0 });
}

test('a sheet keeps the back button when the screen below it renders a new callback', () => {
  const closeSheet = jest.fn();
  const screenHook = renderBackButton(jest.fn());
  renderBackButton(closeSheet);

  screenHook.rerender({ onBack: jest.fn() });
  pressBack();

  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('the back button calls the latest callback', () => {
  const latestCallback = jest.fn();
  const hook = renderBackButton(jest.fn());

  hook.rerender({ onBack: latestCallback });
  pressBack();

  expect(latestCallback).toHaveBeenCalledTimes(1);
});
