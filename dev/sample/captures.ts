import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Capture } from '@/api/records';
import { computeBlurhash } from '@/images/blurhash';
import { computeDescriptors } from '@/images/descriptors';
import { computePalette } from '@/images/palette';
import { getThumbRef } from '@/images/renditions';
import { deriveTagId } from '@/library/derivedIds';
import { getSiteDomain } from '@/links/webUrl';

import { nodeImageDecoder } from '../standIns/node/imageDecoder';
import type { Design, Filing } from './design';
import { getJitter } from './drawing';
import { computeAssetRef, getSampleId } from './ids';
import { getImagePath } from './paths';

export type RecognizedText = Pick<Capture, 'ocrText' | 'ocrLineBoxes'>;

const HOUR_MS = 3_600_000;

export function buildCaptureWithoutImage(name: string, filing: Filing): Capture {
  const timeOfDayMs = Math.round((9 + 9 * getJitter(filing.title.length)) * HOUR_MS);
  const createdAt = new Date(Date.parse(`2026-${filing.savedOn}`) + timeOfDayMs).toISOString();
  return {
    id: getSampleId('capture', name),
    kind: filing.url ? 'link' : 'image',
    title: filing.title,
    createdAt,
    modifiedAt: createdAt,
    sourceUrl: filing.url ?? null,
    siteDomain: filing.url ? getSiteDomain(new URL(filing.url)) : null,
    width: 0,
    height: 0,
    byteSize: null,
    assetRef: null,
    thumbRef: null,
    blurhash: null,
    isFavorite: filing.isFavorite ?? false,
    inInbox: filing.inInbox ?? false,
    boardIds: (filing.boards ?? []).map((board) => getSampleId('board', board)),
    tagIds: filing.tags.map(deriveTagId),
    ocrText: null,
    ocrLineBoxes: null,
    descriptors: [],
    palette: [],
    processingState: filing.isPending ? 'pending' : 'processed',
    deleted: false,
  };
}

/** Builds the record of a design from its rendered image file. */
export async function buildCapture(
  design: Design,
  text: RecognizedText,
): Promise<Capture & { assetRef: string }> {
  const imagePath = getImagePath(design.name);
  const bytes = await readFile(imagePath);
  const assetRef = computeAssetRef(bytes);
  const { pixels, ...size } = await nodeImageDecoder.decode(pathToFileURL(imagePath).href);
  return {
    ...buildCaptureWithoutImage(design.name, design),
    ...size,
    byteSize: bytes.length,
    assetRef,
    thumbRef: getThumbRef(assetRef),
    blurhash: computeBlurhash(pixels, size),
    palette: computePalette(pixels),
    ...(design.isPending ? {} : { ...text, descriptors: computeDescriptors(pixels) }),
  };
}
