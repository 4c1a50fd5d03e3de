import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/theme';

/** An `EmptyState` that fills the window. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View style={useStyles().screen}>
      <EmptyState {...props} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
