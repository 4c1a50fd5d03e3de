import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPressable } from './SheetPressable';

test('passes aria props to the native button in the form that it reads', () => {
  render(
    <GestureHandlerRootView>
      <SheetPressable testID="choice" role="radio" aria-label="Inbox" aria-checked />
    </GestureHandlerRootView>,
  );

  expect(screen.getByTestId('choice').props).toMatchObject({
    accessibilityLabel: 'Inbox',
    accessibilityState: { checked: true },
  });
});
