import Ionicons from '@expo/vector-icons/Ionicons';
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkRRect,
} from '@shopify/react-native-skia';

import type { DecodedImages } from '@/canvas/decodedImages';
import { getCenter, type Frame } from '@/canvas/geometry';
import { getCoverFrame, STRETCH_TOLERANCE } from '@/canvas/resolution';
import type { IconName } from '@/components/ui/Icon';
import { getMonogramColor } from '@/components/ui/Monogram';
import type { CanvasEntry } from '@/library/queries/canvas';
import type { CaptureTile } from '@/library/queries/tiles';
import { isVideoUrl } from '@/links/videoSites';
import { fonts, imageOverlayColors, type Palette } from '@/theme';
import { canvasColors } from '@/theme/canvasColors';

import { toRect, type DrawingResources } from './drawingResources';
import { CORNER_RADII, getTextColor, TEXT_STYLES, type TextKind } from './textStyles';

export interface DrawingContext {
  canvas: SkCanvas;
  resources: DrawingResources;
  images: DecodedImages<SkImage>;
  palette: Palette;
  scale: number;
}

/** In dp. A narrower item gets no shadow, blur or mark, which would cost more than they show. */
const MIN_DETAILED_WIDTH = 56;
const SHADOW_OFFSET = 4;
const MARK_RADIUS = 32;
const DOMAIN_STYLE = { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 };

function toRoundedRect(entry: CanvasEntry): SkRRect {
  const radius = CORNER_RADII[entry.kind];
  return { rect: toRect(entry), rx: radius, ry: radius };
}

function drawShadow({ canvas, resources }: DrawingContext, entry: CanvasEntry): void {
  canvas.drawRRect(toRoundedRect({ ...entry, y: entry.y + SHADOW_OFFSET }), resources.shadowPaint);
}

function drawImage(canvas: SkCanvas, image: SkImage, frame: Frame): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, source, toRect(frame), FilterMode.Linear, MipmapMode.None);
}

function drawMark({ canvas, resources }: DrawingContext, frame: Frame, icon: IconName): void {
  const { x, y } = getCenter(frame);
  const radius = Math.min(MARK_RADIUS, frame.w / 3, frame.h / 3);
  canvas.drawCircle(x, y, radius, resources.getFillPaint(imageOverlayColors.background));
  resources.drawText(
    canvas,
    { x: x - radius, y: y - radius / 2 },
    {
      text: String.fromCodePoint(Number(Ionicons.glyphMap[icon])),
      width: 2 * radius,
      fontFamily: Ionicons.getFontFamily(),
      fontSize: radius,
      lineHeight: radius,
      color: imageOverlayColors.foreground,
      isCentered: true,
    },
  );
}

/** Stands for the cover of a link that has none. */
function drawDomain({ canvas, resources }: DrawingContext, frame: Frame, domain: string): void {
  canvas.drawRect(toRect(frame), resources.getFillPaint(getMonogramColor(domain)));
  resources.drawText(
    canvas,
    { x: frame.x, y: getCenter(frame).y - DOMAIN_STYLE.lineHeight / 2 },
    {
      ...DOMAIN_STYLE,
      text: domain,
      width: frame.w,
      color: imageOverlayColors.foreground,
      maxLines: 1,
      isCentered: true,
    },
  );
}

function drawCapture(
  context: DrawingContext,
  frame: Frame,
  capture: CaptureTile,
  isDetailed: boolean,
): void {
  const { canvas, resources, images, palette } = context;
  if (!capture.assetRef) return drawDomain(context, frame, capture.siteDomain ?? '');

  // Every rendition starts at the top of the image and has its full width, but may end early.
  const image = images.getImage(capture.assetRef);
  const cover = getCoverFrame(frame, capture);
  const imageHeight = image ? (cover.w * image.height()) / image.width() : 0;
  const coversFrame = imageHeight * STRETCH_TOLERANCE >= frame.h;
  if (!coversFrame) {
    const blur = isDetailed && capture.blurhash && resources.getBlurImage(capture.blurhash);
    const color = capture.dominantColor ?? palette.surfaceRaised;
    if (blur) drawImage(canvas, blur, frame);
    else canvas.drawRect(toRect(frame), resources.getFillPaint(color));
  }
  if (image) {
    drawImage(canvas, image, { ...cover, h: Math.max(imageHeight, coversFrame ? frame.h : 0) });
  }

  if (!isDetailed) return;
  if (!image && images.hasFailed(capture.assetRef)) {
    drawMark(context, frame, 'cloud-offline-outline');
  } else if (capture.kind === 'link' && isVideoUrl(capture.sourceUrl)) {
    drawMark(context, frame, 'play');
  }
}

/** Text wraps at the item's width, and ends in an ellipsis where the item is too short for it. */
function drawText(context: DrawingContext, entry: CanvasEntry, kind: TextKind): void {
  const { padding, ...style } = TEXT_STYLES[kind];
  context.resources.drawText(
    context.canvas,
    { x: entry.x + padding, y: entry.y + padding },
    {
      ...style,
      text: entry.text ?? '',
      width: Math.max(1, entry.w - 2 * padding),
      color: getTextColor(kind, context.palette),
      maxLines: Math.max(1, Math.floor((entry.h - 2 * padding) / style.lineHeight)),
    },
  );
}

export function drawEntry(context: DrawingContext, entry: CanvasEntry): void {
  const { canvas, resources, scale } = context;
  const isDetailed = entry.w * scale >= MIN_DETAILED_WIDTH;
  if (isDetailed && (entry.kind === 'image' || entry.kind === 'note')) drawShadow(context, entry);

  if (entry.kind === 'note') {
    canvas.drawRRect(toRoundedRect(entry), resources.getFillPaint(canvasColors.note));
  }
  if (entry.kind !== 'image') {
    drawText(context, entry, entry.kind);
  } else if (entry.capture) {
    canvas.save();
    canvas.clipRRect(toRoundedRect(entry), ClipOp.Intersect, true);
    drawCapture(context, entry, entry.capture, isDetailed);
    canvas.restore();
  }
}
