import { expect, test } from './support/fixtures';
import { TOUR_START_TIME } from './tours';

test('a sheet becomes a shared record, across a reload while paused', async ({ app, page }) => {
  await page.clock.install({ time: TOUR_START_TIME });
  await app.openApp({ samples: '0', billing: 'owned' });
  await app.openTab('Sheets');
  await app.tapButton('Soybean post, North 190', 'Start Spray Log', 'Start', 'Capture weather');
  await app.expectText('Forecast for this place');
  await app.fillFields({ Notes: 'Skipped the wet corner.' });
  await page.clock.fastForward('05:00');
  await app.tapButton('Pause');
  await app.expectText('Paused');
  const pausedTime = await page.getByRole('timer').textContent();

  await page.clock.fastForward('30:00');
  await page.reload();
  await app.tapButton(/^Open the paused log/);
  await expect(page.getByRole('timer')).toHaveText(pausedTime);

  await app.tapButton('Resume');
  await app.expectText('Running');
  await page.clock.fastForward('10:00');
  await app.tapButton('Finish', 'Finish log');
  await app.fillFields({ Crop: 'Soybeans', 'Re-entry interval': '48' });
  await app.tapButton('Save record');
  await app.expectFigures('Spraying time: 15 min', 'Area treated: 190 ac');

  await app.tapButton('Share');
  const { text } = await app.shareFile('Share…');
  expect(text).toMatch(
    /America\/Chicago.*Soybeans.*62719-695.*380 pt.*not a reading at the boom.*Skipped the wet corner/s,
  );
});

test('a 640 ac job with leftover stops for wind at 400 ac, and plans the rest', async ({
  app,
  page,
}) => {
  await app.openFreshInstall();
  await app.pickProducts('Roundup PowerMAX 3', 'Ammonium Sulfate (AMS), Dry');
  await app.tapButton('Create Mix Sheet', /^Load options/);
  await app.fillFields({
    'Field name': 'Section 9',
    'Field size': '640',
    'Spray volume': '15',
    'Tank size': '1,200',
    'Rate of Ammonium Sulfate (AMS), Dry': '17',
    'Rate of Roundup PowerMAX 3': '30',
    'Leftover in the tank': '150',
  });

  await app.tapButton('Load the tank', 'Added');
  await app.expectFigures('Add now: Ammonium Sulfate (AMS), Dry, 178 lb 8 oz');
  await app.tapButton('Added', 'Added', 'Load is ready');
  await app.expectText('Load 1 is mixed');
  await app.tapButton('Close', 'Start Spray Log', 'Start', /^Load the tank/);
  for (let loadNumber = 2; loadNumber <= 5; loadNumber += 1) {
    await app.tapButton('Added', 'Added', 'Added', 'Load is ready');
    await app.expectText(`Load ${loadNumber} is mixed`);
  }

  await app.tapButton('Close', 'Enter by hand');
  await app.fillFields({ 'Wind speed': '18', Temperature: '84' });
  await app.tapControl('radio', 'S');
  await app.tapButton('Save weather', 'Finish', 'Finish log');
  await expect(page.getByRole('textbox', { name: 'Area treated' })).toHaveValue('400');

  await app.tapButton('Save record');
  await app.expectFigures('Total: 1,020 lb', 'Total: 12,000 fl oz');
  await app.tapButton(/^Plan the remaining 240 ac/);
  await app.expectFigures('Tanks: 3', 'Full tank: 204 lb');
});
