import { constants, getPriority, setPriority } from 'node:os';

import sharp from 'sharp';
import type { Worker } from 'tesseract.js';
import workerpool from 'workerpool';

import { computeDescriptors } from '@/images/descriptors';

import { decodeForAnalysis, decodeForRecognition } from '../decoding';
import type { Recognition } from './pool';
import { recognizeText } from './recognizeText';
import { startTesseract } from './tesseract';

// The pool already has one process a core, and it yields to uploads and to the user's own work.
sharp.concurrency(1);
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

let tesseract: Promise<Worker> | undefined;

async function recognizeImage(bytes: Uint8Array, languages: string[]): Promise<Recognition> {
  const startUsage = process.cpuUsage();
  tesseract ??= startTesseract(languages);
  const pixels = await decodeForAnalysis(bytes);
  const image = await decodeForRecognition(bytes, pixels);
  const lines = await recognizeText(await tesseract, image);
  const { user, system } = process.cpuUsage(startUsage);
  return { lines, descriptors: computeDescriptors(pixels), cpuSeconds: (user + system) / 1e6 };
}

workerpool.worker({ recognizeImage });
