import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { RejectedFile } from '@/import/items';
import { spacing } from '@/theme';

/** Names each file that cannot be saved, and the cause. */
export function RejectedFiles({ files }: { files: readonly RejectedFile[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {files.map(({ fileName, reason }, index) => (
        <Notice
          key={index}
          isError
          icon="alert-circle-outline"
          message={fileName ?? t('imports.unnamedImage')}
          detail={t(`imports.rejected.${reason}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
