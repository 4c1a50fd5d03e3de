import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { nativeServices } from '@/services/native';

registerRootComponent(() => createElement(AppRoot, { services: nativeServices }));
