import { router } from 'expo-router';

type ColorListener = (hex: string) => void;

/** A function cannot be a route parameter, so it waits here for the viewer. */
let colorListener: ColorListener | null = null;

/** Opens one capture with the eyedropper. `onPick` receives `#rrggbb` unless the user cancels. */
export function openEyedropper(captureId: string, onPick: ColorListener): void {
  colorListener = onPick;
  router.push({ pathname: '/viewer', params: { captureId, mode: 'eyedropper' } });
}

export function deliverPickedColor(hex: string): void {
  colorListener?.(hex);
  colorListener = null;
}
