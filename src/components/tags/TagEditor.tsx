import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { guardEdit } from '@/components/status/runEdit';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/theme';

import { TagInput, type TagInputProps } from './TagInput';

interface TagEditorProps extends Omit<TagInputProps, 'onDone'> {
  onRemove: (name: string) => void;
  /** Shows the text field at once, instead of behind "Add tag". */
  startsEditing?: boolean;
}

/** Tags as removable chips, with a field that adds more. Needs a `LibraryGate`. */
export function TagEditor({
  onRemove,
  startsEditing = false,
  ...input
}: TagEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(startsEditing);
  return (
    <View style={styles.editor}>
      <View style={styles.chips}>
        {input.tagNames.map((name) => (
          <Chip
            key={name}
            label={name}
            aria-label={t('imports.tagEditor.remove', { name })}
            trailingIcon="close"
            onPress={() => onRemove(name)}
          />
        ))}
        {!isEditing && (
          <Chip
            variant="dashed"
            icon="add"
            label={t('imports.tagEditor.add')}
            aria-label={t('imports.tagEditor.add')}
            onPress={guardEdit(() => setIsEditing(true))}
          />
        )}
      </View>
      {isEditing && <TagInput {...input} onDone={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
