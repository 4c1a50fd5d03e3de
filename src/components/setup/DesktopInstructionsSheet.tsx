import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/stores/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { createStylesHook, radius, spacing } from '@/theme';

export function DesktopInstructionsSheet(control: SheetControl): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useServices();
  const account = useSessionStore((state) => state.account);
  const serverUrl = account?.serverUrl ?? t('setup.signIn.serverAddressPlaceholder');
  const email = account?.email ?? t('setup.signIn.emailPlaceholder');
  const command = `npm run desktop -- --server "${serverUrl}" --email "${email}" ~/Pictures/Screenshots`;

  async function copyCommand(): Promise<void> {
    await clipboard.writeText(command);
    showToast({ message: t('setup.desktop.copied') });
  }

  return (
    <Sheet title={t('setup.desktop.title')} {...control}>
      <View style={styles.content}>
        <Text color="textMuted">{t('setup.desktop.instructions')}</Text>
        <Text selectable variant="mono" style={styles.command}>
          {command}
        </Text>
        <Button
          icon="copy-outline"
          label={t('setup.desktop.copy')}
          onPress={() => void copyCommand()}
        />
        {!account && (
          <Text variant="label" color="textSubtle">
            {t('setup.desktop.noServer')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { gap: spacing.lg },
  command: {
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceRaised,
  },
}));
