import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** Takes the place of a capture that no longer exists. */
export function DeletedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <EmptyState
        icon="trash-outline"
        title={t('viewer.gone.title')}
        message={t('viewer.gone.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center' },
});
