import { Canvas, Group, LinearGradient, Picture, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePalette } from '@/theme';

import { readCamera } from '../canvasView';
import { DotGrid } from './DotGrid';
import { SelectionMarks } from './SelectionMarks';
import { useScene, type SceneOptions } from './useScene';

const HEADER_FADE_HEIGHT = 28;

export function SceneCanvas(props: SceneOptions): ReactElement {
  const { view, dragValues } = props;
  const palette = usePalette();
  const { behind, selected, inFront, selectedItem } = useScene(props);

  const cameraTransform = useDerivedValue(() => {
    const { x, y, scale } = readCamera(view);
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  const dragTransform = useDerivedValue(() => {
    const recorded = selectedItem.get();
    const dragged = dragValues.selectedItem.get();
    if (!recorded || dragged?.id !== recorded.id) return [];
    return [
      { translateX: dragged.x },
      { translateY: dragged.y },
      { scale: recorded.kind === 'image' ? dragged.w / recorded.w : 1 },
      { translateX: -recorded.x },
      { translateY: -recorded.y },
    ];
  });

  return (
    <Canvas aria-hidden style={StyleSheet.absoluteFill}>
      <DotGrid view={view} color={palette.borderStrong} />
      <Group transform={cameraTransform}>
        <Picture picture={behind} />
        <Group transform={dragTransform}>
          <Picture picture={selected} />
        </Group>
        <Picture picture={inFront} />
      </Group>
      <SelectionMarks view={view} dragValues={dragValues} palette={palette} />
      {/* Content fades out under the header, which keeps the board's name legible. */}
      <Rect x={0} y={0} width={view.viewport.w} height={view.area.y}>
        <LinearGradient
          start={{ x: 0, y: view.area.y - HEADER_FADE_HEIGHT }}
          end={{ x: 0, y: view.area.y }}
          colors={[`${palette.background}f0`, `${palette.background}00`]}
        />
      </Rect>
    </Canvas>
  );
}
