import { useScrollToTop } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { useContentInsets } from '@/navigation/useContentInsets';
import { layout, spacing } from '@/theme';

import { HEADER_BAR_HEIGHT, HeaderBar } from './HeaderBar';
import { LargeTitle } from './LargeTitle';

interface ScrollScreenProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  headerActions?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A screen inside the tabs whose large title collapses into the bar as its content scrolls. */
export function ScrollScreen({
  title,
  subtitle,
  onBack,
  headerActions,
  refreshControl,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useContentInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  useScrollToTop(scrollRef);

  return (
    <View style={styles.fill}>
      <HeaderBar
        title={title}
        scrollOffset={scrollOffset}
        onBack={onBack}
        maxContentWidth={layout.maxContentWidth}
      >
        {headerActions}
      </HeaderBar>
      <View style={[styles.fill, !onBack && styles.underHeader]}>
        <Animated.ScrollView
          ref={scrollRef}
          automaticallyAdjustKeyboardInsets
          // Android has no keyboard insets, so the end of the content needs the keyboard closed.
          keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: insets.bottom + spacing.xxl, paddingRight: insets.right },
          ]}
        >
          <View style={styles.content}>
            <LargeTitle title={title} subtitle={subtitle} />
            {children}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Without a back button, the large title shares its line with the bar's controls.
  underHeader: { marginTop: spacing.sm - HEADER_BAR_HEIGHT },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    paddingHorizontal: layout.gutter,
  },
});
