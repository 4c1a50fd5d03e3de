import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useMeasuredSize } from '@/components/grid/useMeasuredSize';
import { radius } from '@/theme';
import { swatchMarkColors } from '@/theme/swatches';
import { clamp } from '@/utils/clamp';

const THUMB_SIZE = 28;

/** Fractions of the pad's width and height. */
interface Position {
  x: number;
  y: number;
}

interface ColorPadProps {
  height: number;
  /** Evenly spaced from left to right. */
  gradientColors: string[];
  fadesToBlack?: boolean;
  thumbPosition: Position;
  thumbColor: string;
  onMove: (position: Position) => void;
  testID: string;
}

function getFraction(distance: number, length: number): number {
  return clamp(distance / length, 0, 1);
}

/** A gradient with a draggable thumb. Screen reader users enter a hex value instead. */
export function ColorPad({
  height,
  gradientColors,
  fadesToBlack = false,
  thumbPosition,
  thumbColor,
  onMove,
  testID,
}: ColorPadProps): ReactElement {
  const id = useId();
  const [{ width }, onLayout] = useMeasuredSize();
  const moveThumb = ({ x, y }: Position): void =>
    onMove({ x: getFraction(x, width), y: getFraction(y, height) });
  // Activating at the first movement cancels the gestures of the surrounding sheet.
  const pan = Gesture.Pan().runOnJS(true).minDistance(1).onBegin(moveThumb).onUpdate(moveThumb);

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID={testID} onLayout={onLayout} style={{ height }}>
        <View style={styles.gradient}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={`${id}color`} x1="0" y1="0" x2="1" y2="0">
                {gradientColors.map((color, index) => (
                  <Stop
                    key={index}
                    offset={index / (gradientColors.length - 1)}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
              <LinearGradient id={`${id}shade`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={swatchMarkColors.dark} stopOpacity={0} />
                <Stop offset={1} stopColor={swatchMarkColors.dark} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id}color)`} />
            {fadesToBlack && <Rect width="100%" height="100%" fill={`url(#${id}shade)`} />}
          </Svg>
        </View>
        <View
          style={[
            styles.thumb,
            {
              left: thumbPosition.x * width,
              top: thumbPosition.y * height,
              backgroundColor: thumbColor,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1, overflow: 'hidden', borderRadius: radius.button, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: swatchMarkColors.light,
    boxShadow: swatchMarkColors.thumbShadow,
  },
});
