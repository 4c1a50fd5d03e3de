import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, layout, motion, radius, spacing } from '@/theme';

import { SheetEntranceContext } from './SheetEntranceContext';

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  /** The share of the window's height. Without it, the panel fits its content. */
  heightFraction?: number;
  children: ReactNode;
}

/** The props that every bottom sheet of the app shares. */
export const SHEET_APPEARANCE = {
  // By default the sheet is one accessibility element, which hides its controls on iOS.
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  animationConfigs: motion.sheet,
  backgroundComponent: PanelBackground,
  handleComponent: PanelHandle,
} as const;

/** The phone's presentation of a `Sheet`. */
export function SheetPanel({
  isOpen,
  onClose,
  heightFraction,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = (useWindowDimensions().width - layout.maxContentWidth) / 2;
  const sheetRef = useRef<BottomSheet>(null);
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      {...SHEET_APPEARANCE}
      enableDynamicSizing={heightFraction === undefined}
      snapPoints={heightFraction === undefined ? undefined : [`${heightFraction * 100}%`]}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      containerStyle={{
        marginLeft: Math.max(insets.left, sideMargin),
        marginRight: Math.max(insets.right, sideMargin),
      }}
      onChange={(index) => {
        if (index >= 0) setIsEntering(false);
      }}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <SheetEntranceContext value={isEntering}>{children}</SheetEntranceContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function PanelBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function PanelHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((palette) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.borderStrong,
  },
  content: { paddingHorizontal: layout.gutter },
}));
