import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runEdit } from '@/components/status/runEdit';
import { TagEditor } from '@/components/tags/TagEditor';
import { Section } from '@/components/ui/Section';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import type { CaptureDetails } from '@/library/queries/captures';
import { useOpenLibrary } from '@/stores/sessionStore';

/** In dp: the field, its suggestions and a row of tags. Above the keyboard there may be no more. */
const EDITING_AREA_HEIGHT = 190;

interface TagsSectionProps {
  captureId: string;
  tags: CaptureDetails['tags'];
  onRevealOffset: (offset: number) => void;
  /** Shown below the tags. */
  children: ReactNode;
}

export function TagsSection({
  captureId,
  tags,
  onRevealOffset,
  children,
}: TagsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isFocused, setIsFocused] = useState(false);
  const [bottom, setBottom] = useState(0);

  const revealField = useEffectEvent(() =>
    onRevealOffset(Math.max(0, bottom - EDITING_AREA_HEIGHT)),
  );
  useEffect(() => {
    if (isFocused && isKeyboardVisible) revealField();
  }, [isFocused, isKeyboardVisible, tags.length]);

  function removeTag(name: string): void {
    const tagIds = tags.filter((tag) => tag.name === name).map(({ id }) => id);
    void runEdit(commands.removeTags([captureId], tagIds), t('details.tagRemoved', { name }));
  }

  return (
    <>
      <View
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      >
        <Section title={t('details.tags')}>
          <TagEditor
            key={captureId}
            tagNames={tags.map(({ name }) => name)}
            onAdd={(name) => void runEdit(commands.addTags([captureId], [name]))}
            onRemove={removeTag}
          />
        </Section>
      </View>
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
});
