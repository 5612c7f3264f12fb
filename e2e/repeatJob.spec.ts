import { expect, test } from './support/fixtures';

test('the first product amount of a saved sheet is at most 4 taps from launch', async ({ app }) => {
  await app.openApp({ samples: '0' });
  await app.openTab('Sheets');
  await app.tapButton('Soybean post, North 190', 'Load the tank', 'Added');

  await app.expectFigures('Add now: N-Pak AMS Liquid, 30 gal');
  expect(app.tapCount).toBeLessThanOrEqual(4);
});

test('the same mix is saved for an earlier field in at most 6 taps, with no typing', async ({
  app,
}) => {
  await app.openApp({ samples: '0' });
  await app.openTab('Sheets');
  await app.tapButton(
    'Actions for Soybean post, North 190',
    'Use again',
    'Home Quarter · 152 ac',
    'Save',
  );
  await app.expectText('Saved');
  expect(app.tapCount).toBeLessThanOrEqual(6);

  await app.tapButton('Back', 'Soybean post, Home Quarter');
  await app.expectFigures('Tanks: 2', 'Field: 304 pt');
});
