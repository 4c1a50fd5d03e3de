import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/navigation/useWindowLayout';
import { createStylesHook, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  // A phone in landscape has no height for the icon or for stacked actions.
  const isCompact = useWindowLayout().navigationKind === 'rail';
  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      )}
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={[styles.actions, isCompact && styles.actionRow]}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconTile: {
    width: 68,
    height: 68,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: palette.surfaceRaised,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', marginTop: spacing.md, gap: spacing.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
