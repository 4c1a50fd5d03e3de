import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { useSyncSummary } from './useSyncSummary';

export function SyncStatusLine(): ReactElement {
  const { icon, message, progress } = useSyncSummary();
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <Icon name={icon} size={14} />
        <Text variant="label" color="textMuted" style={styles.message}>
          {message}
        </Text>
      </View>
      {progress !== undefined && <ProgressBar label={message} fraction={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
