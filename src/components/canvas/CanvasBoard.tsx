import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Stack } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Board } from '@/api/records';
import { toItemFrame } from '@/canvas/geometry';
import { Button } from '@/components/ui/Button';
import type { Size } from '@/utils/geometry';

import { CanvasHeader } from './CanvasHeader';
import { CanvasSurface } from './CanvasSurface';
import { useCanvasView } from './canvasView';
import { SceneCanvas } from './drawing/SceneCanvas';
import { AdjustToolbar } from './editing/AdjustToolbar';
import { EditToolbar } from './editing/EditToolbar';
import { ImagePicker } from './editing/ImagePicker';
import { SelectionMenu } from './editing/SelectionMenu';
import { TextEditor } from './editing/TextEditor';
import { useCanvasEditor } from './editing/useCanvasEditor';
import { useKeyboardTop } from './editing/useKeyboardTop';
import { EmptyCanvas } from './EmptyCanvas';
import { openCanvasImage } from './openCanvasImage';
import type { CanvasContent } from './useCanvasEntries';
import { useCanvasGestures } from './useCanvasGestures';
import { useDragValues } from './useDragValues';
import { ViewingActions } from './ViewingActions';
import { ZoomBar, ZoomLabel } from './ZoomControls';

interface CanvasBoardProps {
  board: Board;
  content: CanvasContent;
  fontProvider: SkTypefaceFontProvider;
  size: Size;
  onShowGrid: () => void;
}

/** A loaded canvas with its controls. */
export function CanvasBoard(props: CanvasBoardProps): ReactElement {
  const { board, content, fontProvider, size, onShowGrid } = props;
  const { entries } = content;
  const { t } = useTranslation();
  const containerRef = useRef<View>(null);
  const view = useCanvasView(entries, size);
  const editor = useCanvasEditor({ boardId: board.id, content, view, fontProvider });
  const { isEditing, selectedEntry, typing } = editor;
  const dragValues = useDragValues(selectedEntry);
  const keyboardTop = useKeyboardTop(containerRef);
  const typedItemId = typing.draft?.itemId;

  function openImage(itemId: string | null): void {
    const entry = entries.find(({ id }) => id === itemId);
    if (entry) openCanvasImage(entry, entries, view, containerRef.current);
  }

  const gesture = useCanvasGestures({
    view,
    dragValues,
    items: entries.map(toItemFrame),
    isEditing,
    canDrag: isEditing && !typing.draft,
    onTap: isEditing ? editor.tapItem : openImage,
    onDragStart: editor.startDrag,
    onDragEnd: editor.endDrag,
  });

  return (
    <>
      {/* On iOS, a swipe to the right anywhere on the screen would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View
        ref={containerRef}
        collapsable={false}
        aria-hidden={editor.isPickerOpen}
        style={styles.board}
      >
        <CanvasSurface
          gesture={gesture}
          entries={entries}
          selectedEntry={selectedEntry}
          isEditing={isEditing}
          onSelect={editor.selectEntry}
          onShowGrid={onShowGrid}
        >
          <SceneCanvas
            entries={entries.filter(({ id }) => id !== typedItemId)}
            selectedId={selectedEntry?.id ?? null}
            fontProvider={fontProvider}
            view={view}
            dragValues={dragValues}
          />
        </CanvasSurface>
        {entries.length === 0 && !typing.draft && (
          <EmptyCanvas isEditing={isEditing} onStartEditing={editor.startEditing} />
        )}
        {typing.draft && (
          <TextEditor draft={typing.draft} typing={typing} view={view} keyboardTop={keyboardTop} />
        )}
        {selectedEntry && !editor.isAdjusting && (
          <SelectionMenu
            entry={selectedEntry}
            editor={editor}
            view={view}
            dragValues={dragValues}
            onOpenImage={() => openImage(selectedEntry.id)}
          />
        )}
        <CanvasHeader title={board.name}>
          {isEditing ? (
            <>
              <ZoomLabel view={view} />
              <Button size="compact" label={t('common.done')} onPress={editor.stopEditing} />
            </>
          ) : (
            <ViewingActions
              board={board}
              onShowGrid={onShowGrid}
              onStartEditing={editor.startEditing}
            />
          )}
        </CanvasHeader>
        {selectedEntry && editor.isAdjusting && (
          <AdjustToolbar entry={selectedEntry} editor={editor} />
        )}
        {isEditing && !editor.isAdjusting && <EditToolbar editor={editor} view={view} />}
        {!isEditing && entries.length > 0 && <ZoomBar view={view} />}
      </View>
      {editor.isPickerOpen && (
        <ImagePicker onAdd={editor.actions.addImages} onClose={editor.closePicker} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
});
