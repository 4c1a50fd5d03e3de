import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetPresence } from '@/components/ui/useSheetPresence';
import { createStylesHook, motion, spacing } from '@/theme';

import { DetailsContent, type DetailsProps } from './DetailsContent';

const { sheet: SLIDE_TIMING } = motion;

/** The details beside the image, on a tablet or in landscape. */
export function DetailsPanel({
  isOpen,
  width,
  ...content
}: DetailsProps & { width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMounted } = useSheetPresence(isOpen);
  const scrollRef = useRef<ScrollView>(null);
  const slideStyle = useAnimatedStyle(() => {
    'worklet';
    return { transform: [{ translateX: withTiming(isOpen ? 0 : width, SLIDE_TIMING) }] };
  });

  return (
    <Animated.View
      role="region"
      aria-label={t('details.name')}
      aria-hidden={!isOpen}
      style={[styles.panel, { width }, slideStyle]}
    >
      {isMounted && (
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { paddingTop: insets.top, paddingRight: insets.right }]}
        >
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingTop: spacing.sm,
              paddingBottom: insets.bottom + spacing.xl,
            }}
          >
            <DetailsContent
              onRevealOffset={(y) => scrollRef.current?.scrollTo({ y })}
              {...content}
            />
          </ScrollView>
        </KeyboardAvoidingView>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
}));
