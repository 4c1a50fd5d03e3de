import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { createBrowserServices } from './standIns/browser';

// The bottom sheet calls this method on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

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
