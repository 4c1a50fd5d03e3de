import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DEVICES } from './devices';
import { expect, test as baseTest } from './fixtures';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots');

/** The main devices are shown in both themes, and the others in one. */
const VARIANTS = {
  phone: { device: DEVICES.phone, isTablet: false, themes: ['dark', 'light'] },
  tablet: { device: DEVICES.tablet, isTablet: true, themes: ['dark', 'light'] },
  'small-phone': { device: DEVICES.smallPhone, isTablet: false, themes: ['light'] },
  'phone-landscape': { device: DEVICES.phoneLandscape, isTablet: false, themes: ['dark'] },
  'tablet-portrait': { device: DEVICES.tabletPortrait, isTablet: true, themes: ['light'] },
  'large-text': { device: DEVICES.phone, isTablet: false, themes: ['dark'] },
} as const;

type VariantName = keyof typeof VARIANTS;

/** The status bar, home bar and notch of typical devices. */
const SAFE_AREA_INSETS = {
  phone: { top: 47, bottom: 34 },
  tablet: { top: 24, bottom: 20 },
  'small-phone': { top: 20 },
  'phone-landscape': { left: 47, right: 47, bottom: 21 },
  'tablet-portrait': { top: 24, bottom: 20 },
  'large-text': { top: 47, bottom: 34 },
} satisfies Record<VariantName, object>;

interface ScreenFixtures {
  variantName: VariantName;
  isTablet: boolean;
  /** Saves the page as `name` in each theme, and checks its accessibility. */
  takeScreenshot: (name: string) => Promise<void>;
}

const TRANSITION_MS = 450;

/** The browser has no system text size, so this scales text as a phone at 150% would. */
function enlargeText(): void {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('div[dir], h1, input, textarea')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (scaledElements.has(element) || !/Inter|JetBrains/.test(fontFamily)) continue;
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * 1.5}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * 1.5}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern a browser's keyboard focus, which has no counterpart in the phone's views.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

export const test = baseTest.extend<ScreenFixtures>({
  variantName: ['phone', { option: true }],

  isTablet: ({ variantName }, use) => use(VARIANTS[variantName].isTablet),

  page: async ({ page, variantName }, use) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[variantName],
    });
    if (variantName === 'large-text') await page.addInitScript(enlargeText);
    await use(page);
  },

  takeScreenshot: ({ page, variantName }, use) =>
    use(async (name) => {
      await expect(page.getByTestId('image-loading')).toHaveCount(0, { timeout: 60_000 });
      await page.waitForFunction(() =>
        [...document.images].every((image) => {
          // A lazy image outside the viewport would never complete.
          image.loading = 'eager';
          return image.complete;
        }),
      );
      for (const colorScheme of VARIANTS[variantName].themes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({
          path: join(SCREENSHOT_DIRECTORY, `${name}.${variantName}.${colorScheme}.png`),
        });
      }
      if (variantName === 'phone' || variantName === 'tablet') {
        expect
          .soft(await listAccessibilityViolations(page), `accessibility of ${name}`)
          .toEqual([]);
      }
    }),
});

/** Declares the tests of `declareTests` once for each device, tagged `@phone`, `@tablet` and so on. */
export function describeScreens(declareTests: () => void): void {
  for (const [variantName, { device }] of Object.entries(VARIANTS)) {
    test.describe(variantName, { tag: `@${variantName}` }, () => {
      test.use({ ...device, variantName: variantName as VariantName });
      declareTests();
    });
  }
}

export { expect };
