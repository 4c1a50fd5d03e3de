import { Skia, type SkPicture, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { getViewRegion, isSameRegion, type ViewRegion } from '@/canvas/culling';
import type { ItemFrame } from '@/canvas/geometry';
import type { CanvasEntry } from '@/library/queries/canvas';
import { useIsOffline } from '@/stores/connectivityStore';
import { useServices } from '@/stores/ServicesContext';
import { useOpenLibrary } from '@/stores/sessionStore';
import { usePalette } from '@/theme';

import { readCamera, type CanvasView } from '../canvasView';
import type { DragValues } from '../useDragValues';
import { createSceneRecorder, type Scene, type SceneRecorder } from './sceneRecorder';

type SceneValues = { [Key in keyof Scene]: SharedValue<Scene[Key]> };

export interface SceneOptions {
  entries: readonly CanvasEntry[];
  selectedId: string | null;
  fontProvider: SkTypefaceFontProvider;
  view: CanvasView;
  dragValues: DragValues;
}

const RETRY_INTERVAL_MS = 20_000;

function createEmptyPicture(): SkPicture {
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  return recorder.finishRecordingAsPicture();
}

function disposePictures(scene: Scene | null): void {
  scene?.behind.dispose();
  scene?.selected.dispose();
  scene?.inFront.dispose();
}

/** Returns a function that shows a scene, and disposes of the previous one once it is off screen. */
function createScenePublisher(values: SceneValues): (scene: Scene) => void {
  let shownScene: Scene | null = null;
  return (scene) => {
    const previousScene = shownScene;
    const releasePreviousScene = (): void => disposePictures(previousScene);
    shownScene = scene;
    scheduleOnUI(() => {
      'worklet';
      values.behind.set(scene.behind);
      values.selected.set(scene.selected);
      values.inFront.set(scene.inFront);
      values.selectedItem.set(scene.selectedItem);
      scheduleOnRN(releasePreviousScene);
    });
  };
}

/** Keeps the pictures of the board up to date. Panning and zooming cause no React render. */
export function useScene(options: SceneOptions): SceneValues {
  const { entries, selectedId, fontProvider, view, dragValues } = options;
  const { images: source } = useOpenLibrary();
  const { files } = useServices();
  const palette = usePalette();
  const isOffline = useIsOffline();
  const [empty] = useState(createEmptyPicture);
  const behind = useSharedValue(empty);
  const selected = useSharedValue(empty);
  const inFront = useSharedValue(empty);
  const selectedItem = useSharedValue<ItemFrame | null>(null);
  const recorderRef = useRef<SceneRecorder>(null);

  useLayoutEffect(() => {
    const onScene = createScenePublisher({ behind, selected, inFront, selectedItem });
    const recorder = createSceneRecorder({ source, files, fontProvider, onScene });
    recorderRef.current = recorder;
    return () => {
      recorder.dispose();
      recorderRef.current = null;
      // The last pictures hold on to every image in them.
      onScene({ behind: empty, selected: empty, inFront: empty, selectedItem: null });
    };
  }, [source, files, fontProvider, empty, behind, selected, inFront, selectedItem]);

  useLayoutEffect(() => {
    recorderRef.current?.setContent({ entries, selectedId, palette });
  }, [entries, selectedId, palette]);

  useEffect(() => {
    if (isOffline) return;
    const retryImages = (): void => recorderRef.current?.retryImages();
    retryImages();
    const timer = setInterval(retryImages, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);

  const setRegion = (region: ViewRegion): void => recorderRef.current?.setRegion(region);
  useAnimatedReaction(
    () => {
      'worklet';
      return getViewRegion(readCamera(view), view.viewport);
    },
    (region, previousRegion) => {
      'worklet';
      if (!previousRegion || !isSameRegion(region, previousRegion)) scheduleOnRN(setRegion, region);
    },
  );

  const setResizedItem = (item: ItemFrame | null): void =>
    recorderRef.current?.setResizedItem(item);
  useAnimatedReaction(
    () => {
      'worklet';
      const drag = dragValues.drag.get();
      const isResizingText = drag?.mode === 'resize' && drag.item.kind !== 'image';
      return isResizingText ? dragValues.selectedItem.get() : null;
    },
    (item, previousItem) => {
      'worklet';
      if (item !== previousItem) scheduleOnRN(setResizedItem, item);
    },
  );

  return { behind, selected, inFront, selectedItem };
}
