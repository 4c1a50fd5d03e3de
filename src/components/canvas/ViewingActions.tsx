import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board } from '@/api/records';
import { useBoardMenu } from '@/components/boards/useBoardMenu';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/navigation/routes';
import { useIsTabletDevice } from '@/navigation/useWindowLayout';
import { useReadOnlyReason } from '@/stores/sessionStore';

interface ViewingActionsProps {
  board: Board;
  onShowGrid: () => void;
  onStartEditing: () => void;
}

/** The header's controls outside edit mode. */
export function ViewingActions(props: ViewingActionsProps): ReactElement {
  const { board, onShowGrid, onStartEditing } = props;
  const { t } = useTranslation();
  const boardMenu = useBoardMenu({ onDeleted: goBack });
  const isTabletDevice = useIsTabletDevice();
  const isReadOnly = useReadOnlyReason() !== null;

  return (
    <>
      <IconButton
        variant="raised"
        icon="grid-outline"
        label={t('canvas.showGrid')}
        onPress={onShowGrid}
      />
      <IconButton
        variant="raised"
        icon="ellipsis-horizontal"
        label={t('grid.boardOptions')}
        onPress={() => boardMenu.openMenu(board)}
      />
      {isTabletDevice && (
        <Button
          size="compact"
          variant={isReadOnly ? 'secondary' : 'primary'}
          icon="pencil"
          label={t('canvas.edit')}
          onPress={onStartEditing}
        />
      )}
      {boardMenu.sheets}
    </>
  );
}
