import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  footer?: string;
  /** Horizontal padding of the title row, for content that has its own. */
  titleInset?: number;
  children: ReactNode;
}

/** A group under a spaced-capitals title. It brings its own top spacing. */
export function Section({
  title,
  action,
  footer,
  titleInset = 0,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <View style={[styles.titleRow, { paddingHorizontal: titleInset }]}>
        <Text role="heading" variant="section" color="textSubtle" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
      {footer !== undefined && (
        <Text variant="label" color="textSubtle" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1, paddingBottom: spacing.sm },
  action: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    borderRadius: radius.tile,
  },
  footer: { paddingTop: spacing.sm },
});
