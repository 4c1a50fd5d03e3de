import { Portal } from '@gorhom/portal';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/navigation/useBackButton';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useOverlayRegistration } from '@/stores/overlayStore';

import { DialogPanel } from './DialogPanel';
import { Scrim } from './Scrim';
import { SheetHeader } from './SheetHeader';
import { SheetPanel } from './SheetPanel';
import { useSheetPresence } from './useSheetPresence';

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
        // A view passes only this form to iOS.
        accessibilityViewIsModal={isOpen}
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

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
