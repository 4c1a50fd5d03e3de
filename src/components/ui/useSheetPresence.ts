import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { motion } from '@/theme';

/** Keeps a sheet mounted during its closing animation, and counts how often it has opened. */
export function useSheetPresence(isOpen: boolean): { isMounted: boolean; openCount: number } {
  const [presence, setPresence] = useState({ wasOpen: false, isMounted: false, openCount: 0 });
  if (isOpen && !presence.wasOpen) {
    setPresence({ wasOpen: true, isMounted: true, openCount: presence.openCount + 1 });
  } else if (!isOpen && presence.wasOpen) {
    setPresence({ ...presence, wasOpen: false });
  }

  // A sheet does not avoid a keyboard that was already open, which would then cover it.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const isClosing = presence.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setPresence((current) => ({ ...current, isMounted: false })),
      motion.sheet.duration,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  return presence;
}
