import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Collection } from '@/library/collections';
import { useServices } from '@/stores/ServicesContext';
import { useReadOnlyReason } from '@/stores/sessionStore';

import { useAddActions } from './useAddActions';

/** Shows while the clipboard holds an image or a URL. It reads the clipboard only when pressed. */
export function PasteButton({ collection }: { collection: Collection }): ReactElement | null {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { pasteClipboard } = useAddActions(collection);
  const isReadOnly = useReadOnlyReason() !== null;
  const [contentKind, setContentKind] = useState<'image' | 'url' | null>(null);

  useEffect(() => {
    const checkClipboard = (): void =>
      void clipboard.getContentKind().then(setContentKind, () => setContentKind(null));
    checkClipboard();
    return clipboard.subscribe(checkClipboard);
  }, [clipboard]);

  if (contentKind === null || isReadOnly) return null;
  return (
    <Button
      size="compact"
      icon="clipboard-outline"
      label={t('imports.add.paste')}
      aria-label={t(contentKind === 'image' ? 'imports.add.pasteImage' : 'imports.add.pasteLink')}
      onPress={() => {
        setContentKind(null);
        pasteClipboard();
      }}
    />
  );
}
