import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LibraryGate } from '@/components/shell/LibraryGate';
import { useHasLasted } from '@/components/status/useHasLasted';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PendingShare } from '@/import/shareQueue';
import { useImportStore } from '@/stores/importStore';
import { useServices } from '@/stores/ServicesContext';
import { useReadOnlyReason, useSessionStore } from '@/stores/sessionStore';
import { spacing, usePalette } from '@/theme';

import { discardShare } from './importActions';
import { RejectedFiles } from './RejectedFiles';
import { ShareForm } from './ShareForm';
import { ShareRefusal } from './ShareRefusal';
import { useLastPresent } from './useLastPresent';

/** Most shares are copied sooner than this, and need no indicator. */
const RECEIVING_DELAY_MS = 400;

/** Asks about the newest share, which is the one that the user has just made. */
export function ShareSheet(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { shares, receivingCount, isPostponed, rejectedFiles } = useImportStore();
  const hasLibrary = useSessionStore((state) => state.library !== null);
  const isWritable = useReadOnlyReason() === null && hasLibrary;

  const isReceiving = useHasLasted(receivingCount > 0, RECEIVING_DELAY_MS);

  const share = shares.at(-1);
  const content = useLastPresent(share ?? (isReceiving ? 'receiving' : undefined));
  const isDue = share ? isWritable || !isPostponed : isReceiving;
  const closeSheet = (): void => share && discardShare(files, share);

  return (
    // Each share gets its own sheet, because a swipe has already closed the previous one.
    <Sheet
      key={typeof content === 'object' ? content.id : content}
      isOpen={isDue && rejectedFiles.length === 0}
      title={t('imports.shareTitle')}
      onClose={closeSheet}
    >
      {typeof content === 'object' ? (
        <ShareContent share={content} onClose={closeSheet} />
      ) : (
        <ReceivingIndicator />
      )}
      {shares.length > 1 && (
        <Text variant="label" color="textSubtle" style={styles.waitingNote}>
          {t('imports.waitingShares', { count: shares.length - 1 })}
        </Text>
      )}
    </Sheet>
  );
}

function ShareContent({
  share,
  onClose,
}: {
  share: PendingShare;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const rejectedFiles = share.items.filter((item) => item.kind === 'rejected');

  if (readOnlyReason) return <ShareRefusal reason={readOnlyReason} />;
  if (share.items.length > rejectedFiles.length) {
    return (
      <LibraryGate>
        <ShareForm share={share} />
      </LibraryGate>
    );
  }
  return (
    <View style={styles.stack}>
      {rejectedFiles.length > 0 ? (
        <RejectedFiles files={rejectedFiles} />
      ) : (
        <EmptyState
          icon="link-outline"
          title={t('imports.nothing.title')}
          message={t('imports.nothing.message')}
        />
      )}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </View>
  );
}

function ReceivingIndicator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="status" style={styles.receiving}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text color="textMuted">{t('imports.receiving')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  receiving: { height: 180, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  waitingNote: { marginTop: spacing.md, textAlign: 'center' },
});
