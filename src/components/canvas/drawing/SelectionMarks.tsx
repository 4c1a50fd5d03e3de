import { Circle, DashPathEffect, Group, Points, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { toScreenArea } from '@/canvas/camera';
import { inflateFrame } from '@/canvas/geometry';
import { listGuides } from '@/canvas/guides';
import type { Palette } from '@/theme';

import { readCamera, type CanvasView } from '../canvasView';
import type { DragValues } from '../useDragValues';
import { CORNER_RADII } from './textStyles';

/** In dp. */
const OUTLINE_GAP = 3;
const HANDLE_RADIUS = 8;
const GUIDE_OVERHANG = 12;
const OFF_SCREEN_AREA = { x: -100, y: -100, w: 0, h: 0 };

interface SelectionMarksProps {
  view: CanvasView;
  dragValues: DragValues;
  /** React context does not reach the children of a Skia canvas. */
  palette: Palette;
}

/** The outline, resize handle and alignment guides, which keep their thickness at any zoom. */
export function SelectionMarks({ view, dragValues, palette }: SelectionMarksProps): ReactElement {
  const { selectedItem, drag } = dragValues;

  const outline = useDerivedValue(() => {
    const item = selectedItem.get();
    const camera = readCamera(view);
    const area = item ? inflateFrame(toScreenArea(camera, item), OUTLINE_GAP) : OFF_SCREEN_AREA;
    const radius = CORNER_RADII[item?.kind ?? 'image'] * camera.scale + OUTLINE_GAP;
    return {
      rect: { x: area.x, y: area.y, width: area.w, height: area.h },
      rx: radius,
      ry: radius,
    };
  });

  const handleCenter = useDerivedValue(() => {
    const { x, y, width, height } = outline.get().rect;
    return { x: x + width - 1, y: y + height - 1 };
  });

  const guidePoints = useDerivedValue(() => {
    const item = selectedItem.get();
    const neighbors = drag.get()?.neighbors;
    if (!item || !neighbors) return [];
    const { x, y, scale } = readCamera(view);
    return listGuides(item, neighbors).flatMap(({ from, to }) => {
      const overhangX = from.y === to.y ? GUIDE_OVERHANG : 0;
      const overhangY = GUIDE_OVERHANG - overhangX;
      return [
        { x: from.x * scale + x - overhangX, y: from.y * scale + y - overhangY },
        { x: to.x * scale + x + overhangX, y: to.y * scale + y + overhangY },
      ];
    });
  });

  return (
    <Group color={palette.accent}>
      <Points points={guidePoints} mode="lines" style="stroke" strokeWidth={1}>
        <DashPathEffect intervals={[4, 3]} />
      </Points>
      <RoundedRect rect={outline} style="stroke" strokeWidth={2} />
      <Circle c={handleCenter} r={HANDLE_RADIUS + 1} />
      <Circle c={handleCenter} r={HANDLE_RADIUS - 1} color={palette.surface} />
    </Group>
  );
}
