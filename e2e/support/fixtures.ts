import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Adds `app`, and fails a test during which the page throws. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
