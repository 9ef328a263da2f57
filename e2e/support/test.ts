import { test as baseTest, expect } from '@playwright/test';

/** The browser logs every failed request, which tests of error states cause on purpose. */
const EXPECTED_ERROR_PATTERN = /Failed to load resource/;

/** Playwright's `test`, which also fails when the app throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text())) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
