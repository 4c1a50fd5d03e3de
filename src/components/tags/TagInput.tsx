import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { normalizeTagName } from '@/library/derivedIds';
import { MAX_TAG_NAME_LENGTH, tagNameSchema } from '@/library/inputRules';
import { listTags } from '@/library/queries/facets';
import { filterByName } from '@/search/suggestions';
import { useLibraryQuery } from '@/stores/libraryQuery';
import { spacing } from '@/theme';

const MAX_SUGGESTION_COUNT = 5;

export interface TagInputProps {
  tagNames: readonly string[];
  /** Receives a valid name that is not among `tagNames`, spelled as an existing tag spells it. */
  onAdd: (name: string) => void;
  /** Reports the text that has been typed but not added, for a form that is saved as a whole. */
  onDraftChange?: (text: string) => void;
  /** The user submitted the empty field. */
  onDone: () => void;
}

export function TagInput({ tagNames, onAdd, onDraftChange, onDone }: TagInputProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { data: tags = [] } = useLibraryQuery({ key: ['tags'], read: listTags });

  const addedNames = new Set(tagNames.map(normalizeTagName));
  const isAdded = (name: string): boolean => addedNames.has(normalizeTagName(name));
  const suggestions = filterByName(tags, text)
    .filter(({ name }) => !isAdded(name))
    .slice(0, MAX_SUGGESTION_COUNT);
  const isEmpty = text.trim() === '';
  const validName = tagNameSchema.safeParse(text).data;
  const isTooLong = !isEmpty && validName === undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    onDraftChange?.(nextText);
  }

  function addTag(name: string): void {
    const existingTag = tags.find((tag) => normalizeTagName(tag.name) === normalizeTagName(name));
    if (!isAdded(name)) onAdd(existingTag?.name ?? name);
    changeText('');
  }

  function submitText(): void {
    if (isEmpty) onDone();
    else if (validName !== undefined) addTag(validName);
  }

  return (
    <View style={styles.input}>
      <TextField
        label={t('imports.tagEditor.name')}
        placeholder={t('imports.tagEditor.name')}
        isLabelHidden
        icon="pricetag-outline"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={isTooLong ? t('common.nameTooLong', { maxLength: MAX_TAG_NAME_LENGTH }) : undefined}
        trailing={
          <Button
            variant="plain"
            size="compact"
            label={t(isEmpty ? 'common.done' : 'imports.tagEditor.confirm')}
            disabled={isTooLong}
            onPress={submitText}
          />
        }
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <View style={styles.suggestions}>
        {suggestions.map(({ id, name }) => (
          <Chip
            key={id}
            variant="dashed"
            icon="add"
            label={name}
            aria-label={t('imports.tagEditor.suggestion', { name })}
            onPress={() => addTag(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: spacing.xs },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
