import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagEditor } from '@/components/tags/TagEditor';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { PendingShare } from '@/import/shareQueue';
import { tagNameSchema } from '@/library/inputRules';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useIsOffline } from '@/stores/connectivityStore';
import { rememberBoard } from '@/stores/recentBoardsStore';
import { useServices } from '@/stores/ServicesContext';
import { useOpenLibrary } from '@/stores/sessionStore';
import { spacing } from '@/theme';

import { BoardSection } from './BoardSection';
import { saveShare } from './importActions';
import { SavingProgress } from './SavingProgress';
import { SharePreview } from './SharePreview';

export function ShareForm({ share }: { share: PendingShare }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const library = useOpenLibrary();
  const isOffline = useIsOffline();
  // A phone in landscape shows the preview beside the fields, so that Save stays in view.
  const isTwoColumn = useWindowLayout().navigationKind === 'rail';
  const [boardId, setBoardId] = useState<string | null>(null);
  const [tagNames, setTagNames] = useState<string[]>([]);
  const [tagDraft, setTagDraft] = useState('');
  const [completedCount, setCompletedCount] = useState<number | null>(null);

  const items = share.items.filter((item) => item.kind !== 'rejected');
  const draftNames = tagDraft.trim() === '' ? [] : [tagDraft];
  const isSaving = completedCount !== null;
  const offlineNotice = isOffline && (
    <Notice icon="cloud-offline-outline" message={t('imports.offline')} />
  );

  async function saveItems(): Promise<void> {
    setCompletedCount(0);
    const destination = { boardId, tagNames: [...tagNames, ...draftNames] };
    // The preview has already named the rejected files.
    const isSaved = await saveShare(
      { files, library, destination },
      { ...share, items },
      setCompletedCount,
    );
    if (!isSaved) setCompletedCount(null);
    else if (boardId !== null) rememberBoard(boardId);
  }

  return (
    <View style={isTwoColumn && styles.columns}>
      <View style={isTwoColumn && styles.previewColumn}>
        <SharePreview items={share.items} />
        {isTwoColumn && offlineNotice}
      </View>
      <View style={isTwoColumn && styles.fieldColumn}>
        <BoardSection selectedBoardId={boardId} onSelect={setBoardId} />
        <Section title={t('imports.tags')}>
          <TagEditor
            tagNames={tagNames}
            onAdd={(name) => setTagNames([...tagNames, name])}
            onRemove={(name) => setTagNames(tagNames.filter((tagName) => tagName !== name))}
            onDraftChange={setTagDraft}
          />
        </Section>
        <View style={styles.footer}>
          {isSaving && items.length > 1 && (
            <SavingProgress completedCount={completedCount} totalCount={items.length} />
          )}
          <Button
            label={
              items.length > 1 ? t('imports.saveCount', { count: items.length }) : t('common.save')
            }
            isBusy={isSaving}
            disabled={draftNames.some((name) => !tagNameSchema.safeParse(name).success)}
            onPress={() => void saveItems()}
          />
          {!isTwoColumn && offlineNotice}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  previewColumn: { flex: 2, gap: spacing.sm },
  fieldColumn: { flex: 3 },
  footer: { gap: spacing.md, marginTop: spacing.lg },
});
