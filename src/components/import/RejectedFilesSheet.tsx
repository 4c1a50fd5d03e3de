import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useImportStore } from '@/stores/importStore';
import { spacing } from '@/theme';

import { RejectedFiles } from './RejectedFiles';
import { useLastPresent } from './useLastPresent';

export function RejectedFilesSheet(): ReactElement {
  const { t } = useTranslation();
  const rejectedFiles = useImportStore((state) => state.rejectedFiles);
  const isOpen = rejectedFiles.length > 0;
  const shownFiles = useLastPresent(isOpen ? rejectedFiles : undefined) ?? [];
  const closeSheet = (): void => useImportStore.setState({ rejectedFiles: [] });
  return (
    <Sheet
      isOpen={isOpen}
      title={t('imports.rejected.title', { count: shownFiles.length })}
      onClose={closeSheet}
    >
      <RejectedFiles files={shownFiles} />
      <Button
        variant="secondary"
        label={t('common.done')}
        style={styles.button}
        onPress={closeSheet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
