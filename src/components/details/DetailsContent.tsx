import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { guardEdit, runEdit } from '@/components/status/runEdit';
import { SyncBadge } from '@/components/status/SyncBadge';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { NameForm } from '@/components/ui/NameForm';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { MAX_TITLE_LENGTH, titleSchema } from '@/library/inputRules';
import { openSearch } from '@/navigation/routes';
import { useOpenLibrary, useReadOnlyReason } from '@/stores/sessionStore';
import { layout, spacing } from '@/theme';

import { InfoSection } from './InfoSection';
import { PaletteBar } from './PaletteBar';
import { RecognizedText } from './RecognizedText';
import { TagsSection } from './TagsSection';
import { useCaptureDetails } from './useCaptureDetails';

/** The props of both presentations of the details. */
export interface DetailsProps {
  isOpen: boolean;
  captureId: string;
  onClose: () => void;
  /** Closes the viewer, then calls `navigate`. */
  onLeave: (navigate: () => void) => void;
}

interface DetailsContentProps extends Omit<DetailsProps, 'isOpen'> {
  /** Reports the offset of the tags while the keyboard is open for them. */
  onRevealOffset: (offset: number) => void;
}

export function DetailsContent({
  captureId,
  onClose,
  onLeave,
  onRevealOffset,
}: DetailsContentProps): ReactElement | null {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const isReadOnly = useReadOnlyReason() !== null;
  const details = useCaptureDetails(captureId);
  const titleSheet = useDisclosure();
  if (!details) return null;

  const { capture, tags, boards } = details;

  async function saveTitle(title: string): Promise<void> {
    if (await runEdit(commands.renameCapture(capture.id, title))) titleSheet.control.onClose();
  }

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            color={capture.title ? 'text' : 'textMuted'}
            selectable
          >
            {capture.title ?? t('common.untitled')}
          </Text>
          <Text variant="label" color="textMuted">
            {t('details.savedAt', { date: format(capture.createdAt, 'd MMM yyyy, HH:mm') })}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          color={isReadOnly ? 'textSubtle' : 'textMuted'}
          label={t('details.editTitle')}
          onPress={guardEdit(titleSheet.open)}
        />
        <IconButton icon="close" color="textMuted" label={t('details.close')} onPress={onClose} />
      </View>

      {capture.palette.length > 0 && (
        <Section title={t('details.colors')} footer={t('details.colorsHint')}>
          <PaletteBar
            colors={capture.palette}
            onSearch={(hex) => onLeave(() => openSearch({ colors: [hex] }))}
          />
        </Section>
      )}
      <TagsSection captureId={capture.id} tags={tags} onRevealOffset={onRevealOffset}>
        <SyncBadge onOpen={onLeave} />
      </TagsSection>
      <RecognizedText key={capture.id} capture={capture} />
      {capture.descriptors.length > 0 && (
        <Section title={t('details.descriptors')}>
          <View style={styles.chips}>
            {[...new Set(capture.descriptors)].map((text) => (
              <Chip
                key={text}
                label={text}
                aria-label={t('details.searchFor', { text })}
                onPress={() => onLeave(() => openSearch({ text }))}
              />
            ))}
          </View>
        </Section>
      )}
      <InfoSection capture={capture} boards={boards} onLeave={onLeave} />

      <Sheet title={t('details.editTitle')} {...titleSheet.control}>
        <NameForm
          label={t('details.title')}
          initialName={capture.title ?? ''}
          schema={titleSchema}
          maxLength={MAX_TITLE_LENGTH}
          submitLabel={t('common.save')}
          onSubmit={saveTitle}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter },
  header: { flexDirection: 'row', marginRight: -spacing.md, marginBottom: -spacing.xs },
  titles: { flex: 1, gap: 2, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
