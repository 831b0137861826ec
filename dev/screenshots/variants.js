import { waitUntilIdle } from '../scenes/uiSteps.js';

const SMALL_PHONE = { width: 360, height: 640 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };
const MAX_FULL_HEIGHT = 2400;

export const VARIANTS = {
  'phone-light': { viewport: PHONE, colorScheme: 'light', fontScale: 1 },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark', fontScale: 1 },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark', fontScale: 1 },
  'small-dark': { viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  'tablet-light': { viewport: TABLET, colorScheme: 'light', fontScale: 1 },
  'small-light': { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  'large-text': { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
};

export async function applyVariant(page, { viewport, colorScheme, fontScale }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((scale) => {
    // A public page follows the browser's default font size, and has no `setFontScale`.
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.setFontScale?.(scale);
  }, fontScale);
  await waitUntilIdle(page);
}

/** Makes the window tall enough to show what the topmost screen or modal would scroll to. */
export async function growToContentHeight(page) {
  const hiddenHeight = await page.evaluate(() => {
    const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    const scrollers = [...layer.querySelectorAll('*')].filter(
      (element) =>
        element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  if (hiddenHeight === 0) return;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
  await waitUntilIdle(page);
}
