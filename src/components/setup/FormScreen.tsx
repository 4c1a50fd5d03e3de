import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/routes';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { layout, spacing } from '@/theme';

import { AccentGlow } from './AccentGlow';

interface FormScreenProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

export function FormScreen({ title, introduction, children }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  // A phone in landscape has no height for the title above the fields.
  const isTwoColumn = useWindowLayout().navigationKind === 'rail';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <AccentGlow />
      <SafeAreaView style={[styles.fill, isTwoColumn && styles.row]}>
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
          <View style={[styles.form, isTwoColumn && styles.columns]}>
            <View style={[styles.titles, isTwoColumn && styles.titleColumn]}>
              <Text role="heading" variant="largeTitle">
                {title}
              </Text>
              <Text color="textMuted">{introduction}</Text>
            </View>
            <View style={[styles.fields, isTwoColumn && styles.fieldColumn]}>{children}</View>
          </View>
          <View style={styles.lowerSpace} />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  back: { margin: spacing.xs },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: layout.gutter,
  },
  form: { width: '100%', maxWidth: 420, gap: spacing.lg, paddingHorizontal: spacing.sm },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  fields: { gap: spacing.lg },
  columns: { maxWidth: layout.maxContentWidth, flexDirection: 'row', gap: spacing.xxl },
  titleColumn: { flex: 2 },
  fieldColumn: { flex: 3 },
  // Lifts the form above the center, where the keyboard does not displace it.
  lowerSpace: { flexGrow: 0.4 },
});
