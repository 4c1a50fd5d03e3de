import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetPresence } from '@/components/ui/useSheetPresence';
import { SHEET_APPEARANCE } from '@/components/ui/SheetPanel';
import { spacing } from '@/theme';

import { DetailsContent, type DetailsProps } from './DetailsContent';

/**
 * The details on a phone. Unlike a `Sheet` it has no scrim, so the image above it can still be
 * paged. It rests at `height`, and extends to the top for a long text or the keyboard.
 */
export function DetailsSheet({
  isOpen,
  height,
  ...content
}: DetailsProps & { height: number }): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, openCount } = useSheetPresence(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <View
      role="region"
      aria-label={t('details.name')}
      aria-hidden={!isOpen}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        key={openCount}
        ref={sheetRef}
        {...SHEET_APPEARANCE}
        enableDynamicSizing={false}
        snapPoints={[height, '100%']}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBehavior="extend"
        topInset={insets.top + spacing.sm}
        onAnimate={(_, toIndex) => toIndex === -1 && isOpen && content.onClose()}
        onClose={isOpen ? content.onClose : undefined}
      >
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View style={{ paddingBottom: insets.bottom + spacing.xl }}>
            <DetailsContent
              onRevealOffset={(y) => scrollRef.current?.scrollTo({ y })}
              {...content}
            />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
