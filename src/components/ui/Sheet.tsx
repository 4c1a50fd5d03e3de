import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/navigation/useBackButton';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useOverlayRegistration } from '@/stores/overlayStore';
import { motion } from '@/theme';

import { DialogPanel } from './DialogPanel';
import { Scrim } from './Scrim';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';

/** The props that every component built on `Sheet` passes through. */
export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Fixes the height, for content that changes while the user types. */
  heightFraction?: number;
  children: ReactNode;
}

/**
 * A bottom sheet on the phone and a centered dialog on the tablet. `children` mount each time it
 * opens. They render in a portal, one frame after their parent, so the state of a text input
 * belongs in a child component.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  heightFraction,
  children,
}: SheetProps): ReactElement | null {
  const { isTabletLayout } = useWindowLayout();
  const { isMounted, openCount } = useSheetPresence(isOpen);
  // The portal host renders all sheets as siblings, so each needs a key of its own.
  const sheetId = useId();
  useBackButton(isOpen, onClose);
  useOverlayRegistration(isOpen);

  if (!isMounted) return null;

  const content = (
    <>
      <SheetHeader title={title} onClose={onClose} />
      {children}
    </>
  );
  return (
    <Portal>
      <View
        key={`${sheetId}-${openCount}`}
        role="dialog"
        aria-label={title}
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        pointerEvents={isOpen ? 'auto' : 'none'}
        style={styles.overlay}
      >
        <Scrim isVisible={isOpen} onPress={onClose} />
        {isTabletLayout ? (
          isOpen && <DialogPanel heightFraction={heightFraction}>{content}</DialogPanel>
        ) : (
          <SheetPanel isOpen={isOpen} onClose={onClose} heightFraction={heightFraction}>
            {content}
          </SheetPanel>
        )}
      </View>
    </Portal>
  );
}

/** Keeps a sheet mounted during its closing animation, and counts how often it has opened. */
function useSheetPresence(isOpen: boolean): { isMounted: boolean; openCount: number } {
  const [presence, setPresence] = useState({ wasOpen: false, isMounted: false, openCount: 0 });
  if (isOpen && !presence.wasOpen) {
    setPresence({ wasOpen: true, isMounted: true, openCount: presence.openCount + 1 });
  } else if (!isOpen && presence.wasOpen) {
    setPresence({ ...presence, wasOpen: false });
  }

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

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
