import { Fill, Shader, Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { readCamera, type CanvasView } from '../canvasView';

/** In dp. The spacing follows the zoom, and halves each time that it has doubled. */
const MIN_SPACING = 18;
/** In board units, at the actual size. */
const SPACING = 24;

const DOTS = Skia.RuntimeEffect.Make(`
  uniform float2 origin;
  uniform float spacing;
  uniform float4 color;

  half4 main(float2 position) {
    float2 offset = mod(position - origin + spacing / 2, spacing) - spacing / 2;
    float alpha = color.a * (1 - smoothstep(0.7, 1.4, length(offset)));
    return half4(color.rgb * alpha, alpha);
  }
`) as SkRuntimeEffect;

export function DotGrid({ view, color }: { view: CanvasView; color: string }): ReactElement {
  const channels = Array.from(Skia.Color(color));
  const uniforms = useDerivedValue(() => {
    const { x, y, scale } = readCamera(view);
    const spacing = (SPACING * scale) / 2 ** Math.floor(Math.log2((SPACING * scale) / MIN_SPACING));
    return { origin: [x % spacing, y % spacing], spacing, color: channels };
  });
  return (
    <Fill>
      <Shader source={DOTS} uniforms={uniforms} />
    </Fill>
  );
}
