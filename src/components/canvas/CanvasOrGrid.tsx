import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BOARD_ICONS } from '@/components/boards/boardIcons';
import { useBoard } from '@/components/boards/useBoard';
import { CollectionScreen } from '@/components/grid/CollectionScreen';
import { IconButton } from '@/components/ui/IconButton';
import { getCollectionBoardId, type Collection } from '@/library/collections';
import { useWindowLayout } from '@/navigation/useWindowLayout';

import { CanvasScreen } from './CanvasScreen';

/** A canvas board opens as a canvas, with a switch to its grid. Every other collection is a grid. */
export function CanvasOrGrid({ collection }: { collection: Collection }): ReactElement | null {
  const { t } = useTranslation();
  const { isTabletLayout } = useWindowLayout();
  const boardId = getCollectionBoardId(collection);
  const board = useBoard(boardId);
  const [isGridShown, setIsGridShown] = useState(false);

  if (boardId !== null && board === undefined) return null;
  if (board?.type !== 'canvas') return <CollectionScreen collection={collection} />;
  if (!isGridShown) return <CanvasScreen board={board} onShowGrid={() => setIsGridShown(true)} />;

  const canvasSwitch = (
    <IconButton
      variant={isTabletLayout ? 'raised' : 'plain'}
      icon={BOARD_ICONS.canvas}
      label={t('canvas.showCanvas')}
      onPress={() => setIsGridShown(false)}
    />
  );
  return <CollectionScreen collection={collection} headerAction={canvasSwitch} />;
}
