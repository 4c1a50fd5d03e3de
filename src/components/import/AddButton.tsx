import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit } from '@/components/status/runEdit';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Collection } from '@/library/collections';

import { AddMenuSheet } from './AddMenuSheet';

export function AddButton({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton icon="add" label={t('imports.add.title')} onPress={guardEdit(menu.open)} />
      <AddMenuSheet {...menu.control} collection={collection} />
    </>
  );
}
