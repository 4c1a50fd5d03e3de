import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useContentInsets } from '@/navigation/useContentInsets';
import { createStylesHook, layout, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export const HEADER_BAR_HEIGHT = 52;

/** The scroll offsets between which the large title hands over to the bar's title. */
export const COLLAPSE_RANGE = [16, 44] as const;

interface HeaderBarProps {
  title: string;
  /** The offset of content that starts with a `LargeTitle`. Without it, the title always shows. */
  scrollOffset?: SharedValue<number>;
  onBack?: () => void;
  /** Centers the controls above content of this width. */
  maxContentWidth?: number;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

/** The fixed bar at the top of a screen. It covers the status bar's safe area. */
export function HeaderBar({
  title,
  scrollOffset,
  onBack,
  maxContentWidth,
  children,
}: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useContentInsets();
  const collapsedStyle = useAnimatedStyle(() => ({
    opacity: scrollOffset
      ? interpolate(scrollOffset.get(), COLLAPSE_RANGE, [0, 1], Extrapolation.CLAMP)
      : 1,
  }));
  // The backdrop covers the large title before the bar's title appears, so the two never overlap.
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset?.get() ?? 0,
      [0, COLLAPSE_RANGE[0]],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {scrollOffset && <Animated.View style={[styles.backdrop, backdropStyle]} />}
      <View style={[styles.bar, { maxWidth: maxContentWidth }]}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Animated.View
          aria-hidden={scrollOffset !== undefined}
          style={[styles.title, collapsedStyle]}
        >
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { zIndex: 1, alignItems: 'center' },
  bar: {
    width: '100%',
    minHeight: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
  },
  back: { marginLeft: -14, marginRight: -spacing.sm },
  title: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
}));
