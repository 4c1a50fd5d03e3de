import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Collection } from '@/library/collections';

import { LinkForm } from './LinkForm';
import { useAddActions } from './useAddActions';

export function AddMenuSheet({
  collection,
  ...sheet
}: SheetControl & { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const { addFromPhotos, pasteClipboard, addLink } = useAddActions(collection);
  const linkSheet = useDisclosure();

  const items: MenuItem[] = [
    {
      icon: 'images-outline',
      label: t('imports.add.fromPhotos'),
      description: t('imports.add.fromPhotosHint'),
      onPress: addFromPhotos,
    },
    {
      icon: 'clipboard-outline',
      label: t('imports.add.paste'),
      description: t('imports.add.pasteHint'),
      onPress: pasteClipboard,
    },
    {
      icon: 'link-outline',
      label: t('imports.add.link'),
      description: t('imports.add.linkHint'),
      onPress: linkSheet.open,
    },
  ];

  return (
    <>
      <MenuSheet {...sheet} title={t('imports.add.title')} items={items} />
      <Sheet {...linkSheet.control} title={t('imports.add.link')}>
        <LinkForm
          onSubmit={(url) => {
            linkSheet.control.onClose();
            addLink(url);
          }}
        />
      </Sheet>
    </>
  );
}
