import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit } from '@/components/status/runEdit';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { openCollection } from '@/navigation/routes';
import { useReadOnlyReason } from '@/stores/sessionStore';

import { NewBoardSheet } from './NewBoardSheet';

/** Creates a board and opens it. */
export function NewBoardButton({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isReadOnly = useReadOnlyReason() !== null;
  const props = { icon: 'add', label: t('boards.new'), onPress: guardEdit(sheet.open) } as const;
  return (
    <>
      {hasLabel ? (
        <Button variant="secondary" {...props} />
      ) : (
        <IconButton variant="raised" color={isReadOnly ? 'textSubtle' : 'text'} {...props} />
      )}
      <NewBoardSheet {...sheet.control} onCreated={({ id }) => openCollection(`board:${id}`)} />
    </>
  );
}
