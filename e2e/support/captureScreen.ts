import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 1.3;
const MAX_PAGE_HEIGHT = 3000;
const LAYOUT_DELAY_MS = 300;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/**
 * Saves the current state to `screenshots/NAME.VARIANT.png` and checks it with axe. The variants are `light`, `dark`,
 * `small-light` and `small-dark` (320 × 568, text at 130%). A state that scrolls also gets `full` and `small-full`.
 */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    await checkAccessibility(page, `${name}.${colorScheme}`);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScrolledContent(page, `${name}.full`, STANDARD_VIEWPORT);

  await page.setViewportSize(SMALL_VIEWPORT);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(scaleText, LARGE_TEXT_SCALE);
    await saveScreenshot(page, `${name}.small-${colorScheme}`);
  }
  await saveScrolledContent(page, `${name}.small-full`, SMALL_VIEWPORT);

  await page.evaluate(scaleText, 1);
  await page.setViewportSize(STANDARD_VIEWPORT);
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png`, animations: 'disabled' });
}

async function saveScrolledContent(page: Page, fileName: string, viewport) {
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight < 24) return;

  await page.setViewportSize({ ...viewport, height: Math.min(MAX_PAGE_HEIGHT, viewport.height + hiddenHeight) });
  await saveScreenshot(page, fileName);
  await page.setViewportSize(viewport);
}

async function checkAccessibility(page: Page, stateName: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // Screens behind the visible one are hidden from screen readers, and a phone has no tab key to reach them.
    .exclude('[aria-hidden="true"]')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(descriptions, `accessibility of ${stateName}`).toEqual([]);
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** A browser has no system text size, so a style sheet multiplies each font size and line height in use. */
function scaleText(scale) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const rules = new Set();
  for (const element of document.querySelectorAll('span, h1, h2, div[dir], input, textarea, select')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (!/Archivo|Oswald/.test(fontFamily) || element.dataset.testid === 'fitted-figure') continue;

    const textSize = `${fontSize}/${lineHeight}`;
    element.setAttribute('data-text-size', textSize);
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
    rules.add(`[data-text-size="${textSize}"] {
      font-size: ${parseFloat(fontSize) * scale}px !important;
      line-height: ${scaledLineHeight} !important;
    }`);
  }
  const style = Object.assign(document.createElement('style'), { id: 'text-scale', textContent: [...rules].join('') });
  document.head.append(style);
}
