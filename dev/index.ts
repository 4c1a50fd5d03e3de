import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance, TextInput } from 'react-native';

import { createBrowserServices } from './standIns/browser';
import { applyTouchActionDuringTouches } from './standIns/browser/touchScrolling';

// The bottom sheet calls this method on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// A page cannot theme the browser's dialogs, so react-native-web lacks this method.
Object.assign(Appearance, { setColorScheme: () => undefined });
applyTouchActionDuringTouches();

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([
    createBrowserServices(),
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
  ]);
  // Skia reads CanvasKit while its module is evaluated, so the app has to load afterwards.
  const { AppRoot } = await import('@/AppRoot');
  registerRootComponent(() => createElement(AppRoot, { services }));
}

void startPreview();
