import { parse as parseCsv } from 'papaparse';

import { AppPage } from './support/AppPage';
import { PHONE_CONTEXT_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { TOUR_START_TIME } from './tours';

function listFigures({ page }) {
  return page
    .getByRole('group')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('an adviser’s sheet opens in a second, empty profile with the same amounts', async ({
  app: adviser,
  browser,
}) => {
  await adviser.openApp({ samples: '0' });
  await adviser.openTab('Sheets');
  await adviser.tapButton('Soybean post, North 190');
  await adviser.expectFigures('Full tank: 960 fl oz');
  const expectedFigures = await listFigures(adviser);
  await adviser.tapButton('Share');
  await adviser.tapControl('radio', 'Send to another Tankside');
  const file = await adviser.shareFile('Share…');

  const grower = new AppPage(await browser.newPage(PHONE_CONTEXT_OPTIONS));
  await grower.openFreshInstall();
  await grower.page.context().setOffline(true);
  await grower.openTab('Sheets');
  await grower.pickFile('Import', file);
  await grower.tapButton('Save to my sheets');
  await grower.expectText(/^Saved$/);

  expect(await listFigures(grower)).toEqual(expectedFigures);
  await grower.page.close();
});

test.describe('two seasons out of four', () => {
  // One sample log every 9 days, counted back from the start time.
  const EXPECTED_RECORD_COUNT = 81;

  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: TOUR_START_TIME });
    await app.openApp({ samples: '130' });
    await app.openTab('Logs');
    await app.tapButton('Filter logs');
    await app.tapControl('checkbox', '2024');
    await app.tapControl('checkbox', '2025');
    await app.tapButton(`Show ${EXPECTED_RECORD_COUNT} logs`, 'Export records');
  });

  test('export as one PDF with a summary and every record', async ({ app }) => {
    const { text } = await app.shareFile('Share…');
    expect(text).toContain('Product totals');
    expect(text.match(/<span>Application record<\/span>/g)).toHaveLength(EXPECTED_RECORD_COUNT);
  });

  test('export as a CSV with only those years', async ({ app }) => {
    await app.tapControl('radio', 'Spreadsheet (CSV)');
    const { text } = await app.shareFile('Share…');
    const { data: rows } = parseCsv(text, { header: true, skipEmptyLines: true });
    expect([...new Set(rows.map((row) => row.Date.slice(0, 4)))]).toEqual(['2024', '2025']);
  });
});
