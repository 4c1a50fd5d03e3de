import { Skia, type SkPicture, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import { listDrawnItems, listVisibleItems, type ViewRegion } from '@/canvas/culling';
import { createDecodedImages } from '@/canvas/decodedImages';
import { getBounds, inflateFrame, toItemFrame, type ItemFrame } from '@/canvas/geometry';
import { planImageRequests } from '@/canvas/resolution';
import type { ImageSource } from '@/images/cache/types';
import type { CanvasEntry } from '@/library/queries/canvas';
import type { FileService } from '@/services/types';
import type { Palette } from '@/theme';

import { drawEntry } from './drawEntry';
import { createDrawingResources, toRect } from './drawingResources';
import { decodeImage } from './skiaFiles';

/** The board in board units. The selected item is separate, so that the UI thread can move it. */
export interface Scene {
  behind: SkPicture;
  selected: SkPicture;
  inFront: SkPicture;
  /** Where `selected` was recorded. */
  selectedItem: ItemFrame | null;
}

export interface SceneContent {
  entries: readonly CanvasEntry[];
  selectedId: string | null;
  palette: Palette;
}

interface SceneRecorderOptions {
  source: ImageSource;
  files: FileService;
  fontProvider: SkTypefaceFontProvider;
  /** The receiver disposes of the pictures. */
  onScene: (scene: Scene) => void;
}

/** Records the scene outside React, whenever its content, the region in view or an image changes. */
export interface SceneRecorder {
  setContent(content: SceneContent): void;
  setRegion(region: ViewRegion): void;
  /** Wraps a text again while it is being resized. */
  setResizedItem(item: ItemFrame | null): void;
  retryImages(): void;
  dispose(): void;
}

/** Images that arrive within this time share one recording. */
const IMAGE_BATCH_MS = 80;
/** Nothing is decoded for the scales that a zoom passes through in less than this time. */
const ZOOM_SETTLE_MS = 150;
/** In board units. Shadows and a first line of text can extend beyond their item. */
const OVERFLOW_MARGIN = 64;

export function createSceneRecorder(options: SceneRecorderOptions): SceneRecorder {
  const { source, files, fontProvider, onScene } = options;
  const resources = createDrawingResources(fontProvider);
  const images = createDecodedImages({
    source,
    decodeImage: (uri, width) => decodeImage(files, uri, width),
    onChange: () => scheduleRecording(IMAGE_BATCH_MS),
  });
  let content: SceneContent | null = null;
  let region: ViewRegion | null = null;
  let resizedItem: ItemFrame | null = null;
  let recordingTimer: ReturnType<typeof setTimeout> | undefined;
  let requestTimer: ReturnType<typeof setTimeout> | undefined;

  function recordEntries(entries: CanvasEntry[], palette: Palette, scale: number): SkPicture {
    const recorder = Skia.PictureRecorder();
    const bounds = getBounds(entries) ?? { x: 0, y: 0, w: 0, h: 0 };
    // With bounds, the picture gets a spatial index, and replays only what is on screen.
    const canvas = recorder.beginRecording(toRect(inflateFrame(bounds, OVERFLOW_MARGIN)));
    for (const entry of entries) drawEntry({ canvas, resources, images, palette, scale }, entry);
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  function recordScene(): void {
    clearTimeout(recordingTimer);
    recordingTimer = undefined;
    if (!content || !region) return;
    const { selectedId, palette } = content;
    const entries = listDrawnItems(content.entries, region);
    const selectedEntry = entries.find((entry) => entry.id === selectedId);
    const selectedIndex = selectedEntry ? entries.indexOf(selectedEntry) : entries.length;
    const selected = selectedEntry && { ...selectedEntry, ...resizedItem };
    onScene({
      behind: recordEntries(entries.slice(0, selectedIndex), palette, region.scale),
      selected: recordEntries(selected ? [selected] : [], palette, region.scale),
      inFront: recordEntries(entries.slice(selectedIndex + 1), palette, region.scale),
      selectedItem: selected ? toItemFrame(selected) : null,
    });
    resources.releaseUnused();
  }

  function scheduleRecording(delayMs: number): void {
    if (delayMs === 0) clearTimeout(recordingTimer);
    else if (recordingTimer !== undefined) return;
    recordingTimer = setTimeout(recordScene, delayMs);
  }

  function requestImages(): void {
    requestTimer = undefined;
    if (!content || !region) return;
    const visibleEntries = listVisibleItems(content.entries, region);
    images.setRequests(planImageRequests(visibleEntries, region.scale * PixelRatio.get()));
  }

  return {
    setContent(nextContent) {
      content = nextContent;
      requestImages();
      recordScene();
    },

    setRegion(nextRegion) {
      const isZooming = region !== null && region.scale !== nextRegion.scale;
      region = nextRegion;
      if (isZooming) clearTimeout(requestTimer);
      if (isZooming || requestTimer === undefined) {
        requestTimer = setTimeout(requestImages, isZooming ? ZOOM_SETTLE_MS : 0);
      }
      scheduleRecording(0);
    },

    setResizedItem(item) {
      resizedItem = item;
      // After the gesture, the saved size arrives as content.
      if (item) scheduleRecording(0);
    },

    retryImages: images.retry,

    dispose() {
      content = null;
      clearTimeout(recordingTimer);
      clearTimeout(requestTimer);
      images.dispose();
      resources.dispose();
    },
  };
}
