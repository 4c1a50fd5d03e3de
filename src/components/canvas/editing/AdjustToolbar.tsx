import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { scaleItem } from '@/canvas/drag';
import { IconButton } from '@/components/ui/IconButton';
import type { CanvasEntry } from '@/library/queries/canvas';

import { Toolbar, ToolbarDivider } from '../Toolbar';
import type { CanvasEditor } from './useCanvasEditor';

/** In board units. */
const MOVE_STEP = 16;
const SIZE_STEP = 1.1;

const MOVES = [
  { name: 'left', icon: 'arrow-back', x: -MOVE_STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -MOVE_STEP },
  { name: 'down', icon: 'arrow-down', x: 0, y: MOVE_STEP },
  { name: 'right', icon: 'arrow-forward', x: MOVE_STEP, y: 0 },
] as const;

const RESIZES = [
  { name: 'smaller', icon: 'contract', factor: 1 / SIZE_STEP },
  { name: 'larger', icon: 'expand', factor: SIZE_STEP },
] as const;

/** Moves and resizes the selected item in steps, for users who cannot drag or want precision. */
export function AdjustToolbar({
  entry,
  editor,
}: {
  entry: CanvasEntry;
  editor: CanvasEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { setFrame } = editor.actions;
  return (
    <Toolbar label={t('canvas.selection.adjust')}>
      {MOVES.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`canvas.adjust.${name}`)}
          onPress={() => void setFrame(entry, { ...entry, x: entry.x + x, y: entry.y + y })}
        />
      ))}
      <ToolbarDivider />
      {RESIZES.map(({ name, icon, factor }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`canvas.adjust.${name}`)}
          onPress={() => void setFrame(entry, scaleItem(entry, factor))}
        />
      ))}
      <ToolbarDivider />
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => editor.setIsAdjusting(false)}
      />
    </Toolbar>
  );
}
