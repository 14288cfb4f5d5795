import { expect, type Page } from '@playwright/test';
import { typeScale } from '@/src/theme/typeScale';
import { findAccessibilityProblems } from '../support/browser/findAccessibilityProblems';

const UNDRAWN_MAP_SELECTOR = '[data-testid=map]:not(:has(canvas[aria-busy=false]))';

const SMALL_INSETS = { top: 24, bottom: 0 };
const NOTCH_INSETS = { top: 59, bottom: 34 };

/** The default size comes last, so the test continues in it. */
const VARIANTS = [
  { directory: '360x640', width: 360, height: 640, fontScale: 1, insets: SMALL_INSETS },
  {
    directory: '360x640-large-text',
    width: 360,
    height: 640,
    fontScale: 1.3,
    insets: SMALL_INSETS,
  },
  { directory: '390x844', width: 390, height: 844, fontScale: 1, insets: NOTCH_INSETS },
];

/** Imitates the phone's text size setting by overriding the type scale's classes. */
function getFontScaleCss(fontScale: number): string {
  const textRules = Object.entries(typeScale).map(
    ([name, { size, lineHeight }]) =>
      `body .text-${name} { font-size: ${size * fontScale}px; line-height: ${lineHeight * fontScale}px }`,
  );
  return [...textRules, `input, textarea { zoom: ${fontScale} }`].join('\n');
}

/** New insets and a resize take a few frames to pass through `onLayout` handlers, and may load other images. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 12; frame++) await new Promise(requestAnimationFrame);
    const visibleImages = [...document.images].filter((image) => image.loading !== 'lazy');
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
  });
}

/** Writes `screenshots/<variant>/<name>.png` for each variant, and checks accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { directory, fontScale, insets, ...viewport } of VARIANTS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addStyleTag({ content: getFontScaleCss(fontScale) });
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await expect(page.locator(UNDRAWN_MAP_SELECTOR).filter({ visible: true })).toHaveCount(0);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
  expect.soft(await findAccessibilityProblems(page), `Accessibility of ${name}`).toEqual([]);
}
