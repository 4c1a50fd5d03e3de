import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDoubleTapCamera, getPanRange, panCamera, zoomCamera } from '@/canvas/camera';
import { applyDrag, startDrag } from '@/canvas/drag';
import { getBounds, getCenter, type ItemFrame } from '@/canvas/geometry';
import { findItemAt } from '@/canvas/hitTesting';
import type { Point } from '@/utils/geometry';

import { animateCamera, readCamera, setCamera, type CanvasView } from './canvasView';
import type { DragValues } from './useDragValues';

interface CanvasGestureOptions {
  view: CanvasView;
  dragValues: DragValues;
  items: readonly ItemFrame[];
  isEditing: boolean;
  /** False while the user types. */
  canDrag: boolean;
  onTap: (itemId: string | null) => void;
  onDragStart: (itemId: string) => void;
  onDragEnd: (item: ItemFrame) => void;
}

/** In dp. */
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 32;
const DOUBLE_TAP_DELAY_MS = 220;
/** In dp a second. */
const MIN_FLING_SPEED = 300;
/** A touch within this time of a fling only stops it. */
const FLING_DURATION_MS = 700;

/** Inside the hook, React Compiler would hoist the `map` callback into a non-worklet function. */
function getTouchCenter(touches: readonly Point[]): Point | null {
  'worklet';
  const bounds = getBounds(touches.map(({ x, y }) => ({ x, y, w: 0, h: 0 })));
  return bounds && getCenter(bounds);
}

/** Every handler runs on the UI thread. React receives only taps and a drag's start and end. */
export function useCanvasGestures(options: CanvasGestureOptions): ComposedGesture {
  const { view, items, isEditing, canDrag, onTap, onDragStart, onDragEnd } = options;
  const { selectedItem, drag } = options.dragValues;
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  // How far the finger traveled before the pan became active and began to count its translation.
  const activationOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 });
  // Runs from 1 to 0 during a fling.
  const flingCountdown = useSharedValue(0);
  const didStopFling = useSharedValue(false);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onBegin(({ x, y }) => {
      'worklet';
      touchPoint.set({ x, y });
      didStopFling.set(flingCountdown.get() > 0);
      flingCountdown.set(0);
      if (didStopFling.get()) setCamera(view, readCamera(view));
    })
    .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
      'worklet';
      const camera = readCamera(view);
      setCamera(view, camera);
      view.isFitted.set(false);
      if (!canDrag || numberOfPointers > 1) return;
      const point = touchPoint.get();
      const newDrag = startDrag(items, selectedItem.get(), camera, view.viewport, point);
      if (!newDrag) return;
      activationOffset.set({ x: x - translationX - point.x, y: y - translationY - point.y });
      drag.set(newDrag);
      selectedItem.set(newDrag.item);
      scheduleOnRN(onDragStart, newDrag.item.id);
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      const activeDrag = drag.get();
      if (activeDrag) {
        const { x, y } = activationOffset.get();
        selectedItem.set(applyDrag(activeDrag, { x: x + translationX, y: y + translationY }));
      } else {
        const delta = { x: changeX, y: changeY };
        setCamera(view, panCamera(readCamera(view), delta, view.contentBounds, view.area));
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const draggedItem = drag.get() && selectedItem.get();
      if (draggedItem) {
        drag.set(null);
        scheduleOnRN(onDragEnd, draggedItem);
      } else if (Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED) {
        const range = getPanRange(readCamera(view), view.contentBounds, view.area);
        flingCountdown.set(1);
        flingCountdown.set(withTiming(0, { duration: FLING_DURATION_MS }));
        view.x.set(withDecay({ velocity: velocityX, clamp: range.x }));
        view.y.set(withDecay({ velocity: velocityY, clamp: range.y }));
      }
    });

  function trackFocalPoint({ allTouches }: GestureTouchEvent): void {
    'worklet';
    const center = getTouchCenter(allTouches);
    if (center && allTouches.length > 1) focalPoint.set(center);
  }

  // The event's own focal point jumps when a finger lifts, and its origin varies by platform.
  const pinch = Gesture.Pinch()
    .onTouchesDown(trackFocalPoint)
    .onTouchesMove(trackFocalPoint)
    .onChange(({ scaleChange }) => {
      'worklet';
      if (drag.get()) return;
      view.isFitted.set(false);
      setCamera(view, zoomCamera(readCamera(view), scaleChange, focalPoint.get(), view.fit.scale));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      const camera = readCamera(view);
      const item = findItemAt(items, camera, { x, y });
      // In edit mode, the second tap on a text starts typing.
      if (isEditing && item && item.kind !== 'image') return;
      animateCamera(view, getDoubleTapCamera(camera, { x, y }, view.fit));
    });

  function reportTap({ x, y }: Point): void {
    'worklet';
    if (didStopFling.get()) return;
    scheduleOnRN(onTap, findItemAt(items, readCamera(view), { x, y })?.id ?? null);
  }

  // Opening an image has to wait for a possible second tap. Selecting an item does not.
  const openingTap = Gesture.Tap().enabled(!isEditing).maxDistance(MAX_TAP_DISTANCE);
  const selectingTap = Gesture.Tap().enabled(isEditing).maxDistance(MAX_TAP_DISTANCE);
  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Simultaneous(
      Gesture.Exclusive(doubleTap, openingTap.onStart(reportTap)),
      selectingTap.onStart(reportTap),
    ),
  );
}
