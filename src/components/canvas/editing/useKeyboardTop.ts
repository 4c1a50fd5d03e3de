import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, type KeyboardEvent, type View } from 'react-native';

/** Returns the keyboard's top edge in the coordinates of a container, or null while it is hidden. */
export function useKeyboardTop(containerRef: RefObject<View | null>): number | null {
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);

  useEffect(() => {
    function handleShow({ endCoordinates }: KeyboardEvent): void {
      containerRef.current?.measureInWindow((_x, y) => setKeyboardTop(endCoordinates.screenY - y));
    }
    // Only iOS announces the keyboard before it appears.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [containerRef]);

  return keyboardTop;
}
