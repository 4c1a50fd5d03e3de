import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseTypedUrl } from '@/links/extractUrls';
import { spacing } from '@/theme';

export function LinkForm({ onSubmit }: { onSubmit: (url: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const url = parseTypedUrl(text);

  function submitUrl(): void {
    setWasSubmitted(true);
    if (url !== null) onSubmit(url);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('imports.add.linkLabel')}
        placeholder={t('imports.add.linkPlaceholder')}
        icon="link-outline"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        value={text}
        error={wasSubmitted && url === null ? t('imports.add.invalidLink') : undefined}
        onChangeText={setText}
        onSubmitEditing={submitUrl}
      />
      <Button label={t('common.save')} onPress={submitUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
