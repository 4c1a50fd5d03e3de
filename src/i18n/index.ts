import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { boards } from './en/boards';
import { canvas } from './en/canvas';
import { common } from './en/common';
import { details } from './en/details';
import { grid } from './en/grid';
import { home } from './en/home';
import { imports } from './en/imports';
import { search } from './en/search';
import { settings } from './en/settings';
import { setup } from './en/setup';
import { viewer } from './en/viewer';

const translation = {
  boards,
  canvas,
  common,
  details,
  grid,
  home,
  imports,
  search,
  settings,
  setup,
  viewer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, and users' names can contain i18next's own syntax.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
