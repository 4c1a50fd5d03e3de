import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit } from '@/components/status/runEdit';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { Collection } from '@/library/collections';

import { AddMenuSheet } from './AddMenuSheet';

interface AddButtonProps {
  collection: Collection;
  variant?: 'plain' | 'raised';
}

export function AddButton({ collection, variant }: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        variant={variant}
        icon="add"
        label={t('imports.add.title')}
        onPress={guardEdit(menu.open)}
      />
      <AddMenuSheet {...menu.control} collection={collection} />
    </>
  );
}
