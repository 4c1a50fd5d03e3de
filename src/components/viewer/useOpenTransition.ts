import { useEffect, useEffectEvent, useState } from 'react';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { measureTile, revealCapture } from '@/components/grid/gridRegistry';
import { goBack } from '@/navigation/routes';
import { motion } from '@/theme';

import type { ViewerMotion } from './viewerMotion';

interface OpenTransition {
  isClosing: boolean;
  /** Returns to the tile of the current capture, leaves the route, then calls `onClosed`. */
  close: (onClosed?: () => void) => void;
}

/** Grows the viewer out of the capture's tile, and keeps that tile on screen for the way back. */
export function useOpenTransition(
  { tile, openProgress }: ViewerMotion,
  captureId: string,
  isFromGrid: boolean,
): OpenTransition {
  const [isClosing, setIsClosing] = useState(false);

  async function findTile(): Promise<void> {
    tile.set(isFromGrid ? await measureTile(captureId) : null);
  }

  const open = useEffectEvent(async () => {
    await findTile();
    openProgress.set(withTiming(1, motion.viewer));
  });
  useEffect(() => void open(), []);

  useEffect(() => {
    if (isFromGrid && openProgress.get() > 0) void revealCapture(captureId);
  }, [captureId, isFromGrid, openProgress]);

  async function close(onClosed?: () => void): Promise<void> {
    if (isClosing) return;
    setIsClosing(true);
    await findTile();
    const leaveRoute = (): void => {
      goBack();
      onClosed?.();
    };
    openProgress.set(
      withTiming(0, motion.viewer, () => {
        'worklet';
        scheduleOnRN(leaveRoute);
      }),
    );
  }

  return { isClosing, close: (onClosed) => void close(onClosed) };
}
