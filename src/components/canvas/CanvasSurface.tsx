import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import type { CanvasEntry } from '@/library/queries/canvas';

interface CanvasSurfaceProps {
  gesture: ComposedGesture;
  entries: readonly CanvasEntry[];
  selectedEntry: CanvasEntry | null;
  isEditing: boolean;
  onSelect: (entry: CanvasEntry) => void;
  onShowGrid: () => void;
  children: ReactNode;
}

const MAX_SPOKEN_TEXT_LENGTH = 1000;

/**
 * Receives the gestures. To a screen reader it is one element that reads out the board's texts,
 * and whose action shows the grid or, in edit mode, steps through the items.
 */
export function CanvasSurface(props: CanvasSurfaceProps): ReactElement {
  const { gesture, entries, selectedEntry, isEditing, onSelect, onShowGrid, children } = props;
  const { t } = useTranslation();
  const texts = entries
    .flatMap((entry) => entry.text || [])
    .join('. ')
    .slice(0, MAX_SPOKEN_TEXT_LENGTH);

  function selectAdjacentEntry(step: number): void {
    const selectedIndex = selectedEntry ? entries.indexOf(selectedEntry) : Math.min(0, -step);
    const entry = entries.at((selectedIndex + step) % entries.length);
    if (!entry) return;
    onSelect(entry);
    const name = entry.text || entry.capture?.title || t('common.untitled');
    AccessibilityInfo.announceForAccessibility(`${t(`canvas.kinds.${entry.kind}`)}, ${name}`);
  }

  const activate = (): void => (isEditing ? selectAdjacentEntry(1) : onShowGrid());

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        testID="canvas"
        role="img"
        aria-label={t('canvas.surface.label', { count: entries.length, texts })}
        accessibilityHint={t(isEditing ? 'canvas.surface.editingHint' : 'canvas.surface.hint')}
        accessibilityActions={[
          { name: 'activate' },
          ...(isEditing ? [{ name: 'previous', label: t('canvas.surface.previous') }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === 'previous' ? selectAdjacentEntry(-1) : activate()
        }
        // iOS reports a double tap here, and not as the action `activate`.
        onAccessibilityTap={activate}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
