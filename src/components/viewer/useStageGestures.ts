import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';
import { clamp } from '@/utils/clamp';

import {
  chooseDragMode,
  chooseEyedropperDragMode,
  chooseTargetSlot,
  dampOverscroll,
  isSwipeComplete,
  type DragMode,
  type SlotRange,
} from './dragRules';
import {
  clampRect,
  getAnchor,
  getAnchoredRect,
  getFitWidth,
  getMaxWidth,
  getPanRange,
  type PageImage,
} from './geometry';
import {
  isImageZoomed,
  placeImage,
  readImageRect,
  toggleZoom,
  turnPage,
  zoomOut,
  type ViewerMotion,
} from './viewerMotion';

const { sheet: RETURN_TIMING } = motion;
/** In dp. A touch that moves less is a tap. */
const TAP_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_DELAY_MS = 240;
/** A pinch can shrink the image to this share of its fitted size. It returns on release. */
const MIN_PINCH_SCALE = 0.6;
/** A pinch that ends below this share of the fitted size does not count as a zoom. */
const MIN_ZOOM_SCALE = 1.05;

interface StageGestureOptions {
  values: ViewerMotion;
  image: PageImage;
  slots: SlotRange;
  pageWidth: number;
  isSampling: boolean;
  onTap: () => void;
  onSelectSlot: (slot: number) => void;
  onTurnEnd: () => void;
  onSwipeDown: () => void;
  onSwipeUp: () => void;
}

/** Pinch, pan, swipes and taps on the image. Event coordinates must be the window's. */
export function useStageGestures({
  values,
  image,
  slots,
  pageWidth,
  isSampling,
  onTap,
  onSelectSlot,
  onTurnEnd,
  onSwipeDown,
  onSwipeUp,
}: StageGestureOptions): ComposedGesture {
  /** Stays `image` after a release, while the image decelerates. */
  const dragMode = useSharedValue<DragMode | null>(null);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const dragStart = useSharedValue({ x: 0, y: 0, pagePosition: 0 });
  const pinchStart = useSharedValue({ anchor: { x: 0, y: 0 }, width: 0 });

  const resetDrag = (): void => {
    'worklet';
    values.dragX.set(withTiming(0, RETURN_TIMING));
    values.dragY.set(withTiming(0, RETURN_TIMING));
  };

  const pan = Gesture.Pan()
    .maxPointers(1)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      touchStart.set({ x, y });
      if (dragMode.get() !== 'image') return;
      cancelAnimation(values.x);
      cancelAnimation(values.y);
    })
    .onStart(({ x, y }) => {
      'worklet';
      // The translation restarts from zero on activation, so it cannot give the direction.
      const direction = { x: x - touchStart.get().x, y: y - touchStart.get().y };
      const rect = readImageRect(values, image);
      const isZoomed = isImageZoomed(values, image);
      const bounds = values.bounds.get();
      const mode = isSampling
        ? chooseEyedropperDragMode(rect, bounds, touchStart.get(), values.samplePoint.get())
        : chooseDragMode(rect, bounds, direction, isZoomed);
      if (mode === 'image') placeImage(values, image, rect, isZoomed);
      dragMode.set(mode);
      dragStart.set({ x: rect.x, y: rect.y, pagePosition: values.pagePosition.get() });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      'worklet';
      const start = dragStart.get();
      if (dragMode.get() === 'image') {
        values.x.set(start.x + translationX);
        values.y.set(start.y + translationY);
      } else if (dragMode.get() === 'page') {
        const position = start.pagePosition - translationX / pageWidth;
        values.pagePosition.set(dampOverscroll(position, slots));
      } else if (dragMode.get() === 'dismiss') {
        values.dragX.set(translationX);
        values.dragY.set(translationY);
      } else if (dragMode.get() === 'samplePoint') {
        values.samplePoint.set({ x, y });
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isReleased) => {
      'worklet';
      const mode = dragMode.get();
      if (mode === 'image') {
        const rect = readImageRect(values, image);
        const range = getPanRange(rect, values.bounds.get());
        placeImage(values, image, rect, isImageZoomed(values, image));
        values.x.set(withDecay({ velocity: velocityX, clamp: range.x }));
        values.y.set(withDecay({ velocity: velocityY, clamp: range.y }));
      } else if (mode === 'page') {
        const slot = isReleased
          ? chooseTargetSlot(-translationX / pageWidth, -velocityX / pageWidth, slots)
          : slots.current;
        turnPage(values, slot, onTurnEnd);
        scheduleOnRN(onSelectSlot, slot);
      } else if (mode === 'dismiss') {
        if (isReleased && isSwipeComplete(translationY, velocityY)) scheduleOnRN(onSwipeDown);
        else resetDrag();
      } else if (mode === 'details' && isReleased && isSwipeComplete(-translationY, -velocityY)) {
        scheduleOnRN(onSwipeUp);
      }
    });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY, scale }) => {
      'worklet';
      // On iOS, a drag that has begun goes on when a second finger lands.
      if (dragMode.get() === 'page') turnPage(values, slots.current, onTurnEnd);
      if (dragMode.get() === 'dismiss') resetDrag();
      dragMode.set(null);
      const rect = readImageRect(values, image);
      const anchor = getAnchor(rect, { x: focalX, y: focalY });
      pinchStart.set({ anchor, width: rect.width / scale });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const bounds = values.bounds.get();
      const start = pinchStart.get();
      const minWidth = getFitWidth(image, bounds) * MIN_PINCH_SCALE;
      const width = clamp(start.width * scale, minWidth, getMaxWidth(image, bounds));
      const rect = getAnchoredRect(image, width, start.anchor, { x: focalX, y: focalY });
      placeImage(values, image, clampRect(rect, bounds), true);
    })
    .onEnd(() => {
      'worklet';
      const minWidth = getFitWidth(image, values.bounds.get()) * MIN_ZOOM_SCALE;
      if (readImageRect(values, image).width < minWidth) zoomOut(values, image);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onEnd(({ x, y }, isRecognized) => {
      'worklet';
      if (!isRecognized) return;
      dragMode.set(null);
      toggleZoom(values, image, { x, y });
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, isRecognized) => {
      'worklet';
      if (!isRecognized) return;
      if (isSampling) values.samplePoint.set({ x, y });
      else scheduleOnRN(onTap);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
}
