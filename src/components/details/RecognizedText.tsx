import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/api/records';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { useCopyText } from './useCopyText';

const COLLAPSED_LINE_COUNT = 5;
/** iOS draws a text view into one texture and leaves it blank beyond the size limit. */
const LINES_PER_BLOCK = 80;

function splitIntoBlocks(lines: string[]): string[] {
  return Array.from({ length: Math.ceil(lines.length / LINES_PER_BLOCK) }, (_, index) =>
    lines.slice(index * LINES_PER_BLOCK, (index + 1) * LINES_PER_BLOCK).join('\n'),
  );
}

/** Renders nothing for a capture that has been processed and has no text. */
export function RecognizedText({ capture }: { capture: Capture }): ReactElement | null {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = capture.ocrText?.trim() ?? '';
  const title = t('details.recognizedText');

  if (text === '') {
    if (capture.processingState !== 'pending') return null;
    return (
      <Section title={title}>
        <Notice icon="time-outline" message={t('details.recognitionPending')} />
      </Section>
    );
  }

  const lines = text.split('\n');
  const blocks = splitIntoBlocks(isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT));
  const copyAction = {
    label: t('viewer.copy'),
    accessibilityLabel: t('details.copyText'),
    onPress: () => void copyText(text, t('details.textCopied')),
  };
  return (
    <Section title={title} action={copyAction}>
      <Card>
        <View style={styles.text}>
          {blocks.map((block, index) => (
            <Text key={index} selectable>
              {block}
            </Text>
          ))}
        </View>
        {lines.length > COLLAPSED_LINE_COUNT && (
          <Button
            variant="plain"
            size="compact"
            label={
              isExpanded
                ? t('details.showLess')
                : t('details.showAllLines', { count: lines.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.md },
});
