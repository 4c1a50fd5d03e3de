import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toScreenArea } from '@/canvas/camera';
import { areOverlapping } from '@/canvas/geometry';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import type { CanvasEntry } from '@/library/queries/canvas';
import { layout, spacing } from '@/theme';
import { clamp } from '@/utils/clamp';

import { readCamera, type CanvasView } from '../canvasView';
import { ToolbarDivider } from '../Toolbar';
import type { DragValues } from '../useDragValues';
import { RestackButton } from './RestackButton';
import type { CanvasEditor } from './useCanvasEditor';

interface SelectionMenuProps {
  entry: CanvasEntry;
  editor: CanvasEditor;
  view: CanvasView;
  dragValues: DragValues;
  onOpenImage: () => void;
}

const MENU_WIDTH = 5 * layout.touchTarget + spacing.xl;
const ITEM_GAP = spacing.lg;
/** Below an item, the menu also has to clear the resize handle. */
const HANDLE_GAP = spacing.xl + spacing.xs;
const HIDDEN_OFFSET = -1000;

/** Floats above the selected item, or below it at the top of the screen, and hides during a drag. */
export function SelectionMenu(props: SelectionMenuProps): ReactElement {
  const { entry, editor, view, dragValues, onOpenImage } = props;
  const { actions, typing } = editor;
  const { selectedItem, drag } = dragValues;
  const { t } = useTranslation();

  const positionStyle = useAnimatedStyle(() => {
    const item = selectedItem.get();
    const itemArea = item && toScreenArea(readCamera(view), item);
    if (!itemArea || drag.get() || !areOverlapping(itemArea, view.viewport)) {
      return { transform: [{ translateX: 0 }, { translateY: HIDDEN_OFFSET }] };
    }
    const { area } = view;
    const above = itemArea.y - ITEM_GAP - FLOATING_BAR_HEIGHT;
    const top = above >= area.y ? above : itemArea.y + itemArea.h + HANDLE_GAP;
    const left = itemArea.x + (itemArea.w - MENU_WIDTH) / 2;
    return {
      transform: [
        { translateX: clamp(left, area.x, area.x + area.w - MENU_WIDTH) },
        { translateY: clamp(top, area.y, area.y + area.h - FLOATING_BAR_HEIGHT) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.menu, positionStyle]}>
      <FloatingBar aria-label={t('canvas.selection.toolbar')} style={styles.bar}>
        {entry.kind === 'image' ? (
          <IconButton icon="eye-outline" label={t('canvas.selection.open')} onPress={onOpenImage} />
        ) : (
          <IconButton
            icon="create-outline"
            label={t('canvas.selection.editText')}
            onPress={() => typing.editText(entry)}
          />
        )}
        <RestackButton end="front" onPress={() => void actions.restack(entry, 'front')} />
        <RestackButton end="back" onPress={() => void actions.restack(entry, 'back')} />
        <IconButton
          icon="move"
          label={t('canvas.selection.adjust')}
          onPress={() => editor.setIsAdjusting(true)}
        />
        <ToolbarDivider />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('canvas.selection.remove')}
          onPress={() => void actions.removeEntry(entry)}
        />
      </FloatingBar>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 0, left: 0, width: MENU_WIDTH },
  bar: { justifyContent: 'center' },
});
