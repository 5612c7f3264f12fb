/** Writes every screen, state and PDF to `screenshots/`, for a person to look at. */
import { test } from '@playwright/test';

import { AppPage } from './support/AppPage';
import { measureScrollOverflow, waitForStableLayout } from './support/layout';
import { TOUR_START_TIME, TOURS } from './tours';

const MAX_OVERFLOW = 1900;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: { width: 390, height: 780 } },
  { name: 'dark-390', colorScheme: 'dark', viewport: { width: 390, height: 780 } },
  { name: 'light-320', colorScheme: 'light', viewport: { width: 320, height: 600 } },
  { name: 'dark-320', colorScheme: 'dark', viewport: { width: 320, height: 600 } },
  {
    name: 'large-text',
    colorScheme: 'light',
    viewport: { width: 390, height: 1500 },
    fontScale: '2',
  },
];

for (const { name, colorScheme, viewport, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ colorScheme, viewport, deviceScaleFactor: 2 });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, async ({ page }) => {
        let stateCount = 0;
        await page.clock.install({ time: TOUR_START_TIME });
        await runTour(new AppPage(page, fontScale ? { fontScale } : {}), async (stateName) => {
          await waitForStableLayout(page);
          // A taller window shows a scrolling screen whole. Resizing would reset the font scale.
          const overflow = fontScale
            ? 0
            : Math.min(await measureScrollOverflow(page), MAX_OVERFLOW);
          await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
          if (overflow > 0) await waitForStableLayout(page);
          stateCount += 1;
          await page.screenshot({
            path: `screenshots/${name}/${tourName}-${stateCount}-${stateName}.png`,
          });
          await page.setViewportSize(viewport);
        });
      });
    }
  });
}

test('pdf', async ({ page, context }) => {
  const app = new AppPage(page);
  const printPage = await context.newPage();
  async function printPdf(name: string) {
    await printPage.setContent((await app.shareFile('Share…')).text);
    const margin = { top: '0.55in', right: '0.55in', bottom: '0.55in', left: '0.55in' };
    await printPage.pdf({ path: `screenshots/pdf/${name}.pdf`, format: 'Letter', margin });
  }

  await app.openApp({ samples: '4' });
  await app.tapButton('Start a new mix', 'Clear the mix');
  await app.pickProducts('Captan 80 WDG', '440 Superior Spray Oil');
  await app.tapButton('Create Mix Sheet', 'Create the sheet anyway');
  await app.fillFields({
    'Field size': '22',
    'Spray volume': '100',
    'Tank size': '500',
    'Rate of Captan 80 WDG': '40',
    'Rate of 440 Superior Spray Oil': '128',
  });
  await app.tapButton('Share');
  await printPdf('sheet-2-products');

  await app.tapButton('Back', 'Back');
  await app.openTab('Sheets');
  await app.tapButton(/^Actions for Longest names/, 'Share');
  await printPdf('sheet-19-products');

  await app.tapButton('Back');
  await app.openTab('Logs');
  await app.tapButton('Export records');
  await printPdf('records');
});
