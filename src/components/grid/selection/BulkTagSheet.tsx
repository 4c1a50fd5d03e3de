import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagEditor } from '@/components/tags/TagEditor';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { tagNameSchema } from '@/library/inputRules';
import { spacing } from '@/theme';

interface TagFormProps {
  onSubmit: (tagNames: string[]) => void;
}

export function BulkTagSheet({
  title,
  onSubmit,
  ...control
}: SheetControl & TagFormProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} {...control}>
      <TagForm
        onSubmit={(tagNames) => {
          control.onClose();
          onSubmit(tagNames);
        }}
      />
    </Sheet>
  );
}

function TagForm({ onSubmit }: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const [tagNames, setTagNames] = useState<string[]>([]);
  const [draft, setDraft] = useState('');
  // A name that is typed but not yet added counts too.
  const allNames = draft.trim() === '' ? tagNames : [...tagNames, draft];
  const validNames = tagNameSchema.array().nonempty().safeParse(allNames).data;
  return (
    <View style={styles.form}>
      <TagEditor
        startsEditing
        tagNames={tagNames}
        onAdd={(name) => setTagNames([...tagNames, name])}
        onRemove={(name) => setTagNames(tagNames.filter((other) => other !== name))}
        onDraftChange={setDraft}
      />
      <Button
        label={t('grid.actions.applyTags')}
        disabled={!validNames}
        onPress={() => validNames && onSubmit(validNames)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
