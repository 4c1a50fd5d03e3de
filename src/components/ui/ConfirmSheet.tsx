import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Sheet, type SheetControl } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before an action that Undo cannot reverse. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text color="textMuted">{message}</Text>
      <View style={styles.buttons}>
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={() => {
            sheet.onClose();
            onConfirm();
          }}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xl },
});
