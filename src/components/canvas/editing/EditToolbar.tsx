import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE } from '@/theme';

import { animateCamera, type CanvasView } from '../canvasView';
import { Toolbar, ToolbarButton, ToolbarDivider } from '../Toolbar';
import type { CanvasEditor } from './useCanvasEditor';

interface EditToolbarProps {
  editor: CanvasEditor;
  view: CanvasView;
}

/** In dp, at the normal text size. A narrower canvas, as in split view, shows icons only. */
const MIN_WIDTH_FOR_TEXT = 440;

export function EditToolbar({ editor, view }: EditToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { actions, typing } = editor;
  const { undoSteps, redoSteps } = useStore(actions.history.store);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const showsText = view.viewport.w >= MIN_WIDTH_FOR_TEXT * fontScale;

  const tools: { kind: 'title' | 'note' | 'image'; icon: IconName; onPress: () => void }[] = [
    { kind: 'title', icon: 'text', onPress: () => editor.addText('title') },
    { kind: 'note', icon: 'document-text-outline', onPress: () => editor.addText('note') },
    { kind: 'image', icon: 'image-outline', onPress: editor.openPicker },
  ];

  return (
    <Toolbar label={t('canvas.tools.toolbar')}>
      {tools.map(({ kind, ...tool }) => (
        <ToolbarButton
          key={kind}
          aria-label={t(`canvas.tools.${kind}`)}
          text={showsText ? t(`canvas.kinds.${kind}`) : null}
          {...tool}
        />
      ))}
      <ToolbarDivider />
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={undoSteps.length === 0 || typing.draft !== null}
        onPress={actions.undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('canvas.tools.redo')}
        disabled={redoSteps.length === 0 || typing.draft !== null}
        onPress={actions.redo}
      />
      <IconButton
        icon="scan-outline"
        label={t('canvas.zoom.fit')}
        onPress={() => animateCamera(view, view.fit)}
      />
    </Toolbar>
  );
}
