import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLLECTION_ICONS } from '@/components/home/collectionIcons';
import { AddMenuSheet } from '@/components/import/AddMenuSheet';
import { guardEdit } from '@/components/status/runEdit';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { BuiltInCollection, Collection } from '@/library/collections';
import { openCollection } from '@/navigation/routes';

const ICONS = { ...COLLECTION_ICONS, board: 'albums', site: 'globe-outline' } as const;

export function CollectionEmptyState({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const addMenu = useDisclosure();
  const kind = collection.split(':')[0] as BuiltInCollection | 'board' | 'site';
  const canAdd = kind !== 'favorites' && kind !== 'site';
  const canBrowse = kind !== 'all' && kind !== 'links';
  return (
    <>
      <EmptyState
        icon={ICONS[kind]}
        title={t(`grid.empty.${kind}.title`)}
        message={t(`grid.empty.${kind}.message`)}
      >
        {canAdd && <Button label={t('grid.empty.add')} onPress={guardEdit(addMenu.open)} />}
        {canBrowse && (
          <Button
            variant={canAdd ? 'plain' : 'primary'}
            label={t('grid.empty.browse')}
            onPress={() => openCollection('all')}
          />
        )}
      </EmptyState>
      <AddMenuSheet {...addMenu.control} collection={collection} />
    </>
  );
}
