import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import {
  clearDiagnostics,
  useDiagnosticsStore,
  type DiagnosticEntry,
} from '@/stores/diagnosticsStore';
import { useServices } from '@/stores/ServicesContext';
import { spacing } from '@/theme';

function formatEntry({ time, name, durationMs, errorCode }: DiagnosticEntry): string {
  const duration = durationMs === null ? null : `${durationMs}ms`;
  return [`${time.slice(0, 19)}Z`, name, duration, errorCode].filter(Boolean).join(' ');
}

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const log = useDiagnosticsStore((state) => state.entries)
    .map(formatEntry)
    .join('\n');
  return (
    <ScrollScreen
      title={t('settings.diagnostics.title')}
      onBack={goBack}
      headerActions={
        log !== '' && (
          <>
            <IconButton
              variant="raised"
              icon="trash-outline"
              label={t('settings.diagnostics.clear')}
              onPress={clearDiagnostics}
            />
            <IconButton
              variant="raised"
              icon="share-outline"
              label={t('settings.diagnostics.share')}
              onPress={() => void sharing.shareText(log)}
            />
          </>
        )
      }
    >
      {log === '' ? (
        <EmptyState
          icon="pulse"
          title={t('settings.diagnostics.empty.title')}
          message={t('settings.diagnostics.empty.message')}
        />
      ) : (
        <Card>
          <Text selectable variant="mono" color="textMuted" style={styles.log}>
            {log}
          </Text>
        </Card>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  log: { padding: spacing.md, lineHeight: 24 },
});
