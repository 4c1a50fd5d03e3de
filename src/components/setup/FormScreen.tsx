import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import { layout, spacing } from '@/theme';

import { AccentGlow } from './AccentGlow';

interface FormScreenProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

export function FormScreen({ title, introduction, children }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <AccentGlow />
      <SafeAreaView style={styles.fill}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.form}>
            <View style={styles.titles}>
              <Text role="heading" variant="largeTitle">
                {title}
              </Text>
              <Text color="textMuted">{introduction}</Text>
            </View>
            {children}
          </View>
          <View style={styles.lowerSpace} />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { margin: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: layout.gutter,
  },
  form: { width: '100%', maxWidth: 420, gap: spacing.lg, paddingHorizontal: spacing.sm },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  // Lifts the form above the center, where the keyboard does not displace it.
  lowerSpace: { flexGrow: 0.4 },
});
