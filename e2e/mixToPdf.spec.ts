import { expect, test } from './support/fixtures';

test('a new user goes from products to an e-mailed PDF while offline', async ({
  app,
  context,
  page,
}) => {
  await app.openFreshInstall();
  await context.setOffline(true);
  await app.pickProducts('Induce', 'Enlist One', 'Select Max');
  await expect(page.getByRole('button', { name: /^Step/ })).toContainText([
    'Select Max',
    'Enlist One',
    'Induce',
  ]);
  await app.expectText('Caution: Select Max + Enlist One');

  await app.tapButton('Create Mix Sheet');
  await app.fillFields({
    'Sheet name': 'Soybean post',
    'Field size': '90',
    'Spray volume': '15',
    'Tank size': '300',
    'Rate of Select Max': '12',
    'Rate of Enlist One': '32',
    'Rate of Induce': '.25',
  });
  await app.expectFigures(
    'Tanks: 5',
    'Last tank: 10 ac',
    'Full tank: 640 fl oz',
    'Field: 2,880 fl oz',
  );

  await app.tapButton('Share');
  const pdf = await app.shareFile('E-mail');
  expect(pdf.name).toMatch(/^Mix sheet Soybean post \d{4}-\d\d-\d\d\.pdf/);
  expect(pdf.text).toMatch(/1\. Select Max.*2\. Enlist One.*640 fl oz.*2,880 fl oz.*3\. Induce/s);
});

test('a metric orchard spray of captan and oil is confirmed, calculated and read back', async ({
  app,
  page,
}) => {
  await app.openFreshInstall();
  await app.openTab('Settings');
  await app.tapControl('radio', 'Metric');
  await app.openTab('Mix');
  await app.pickProducts('440 Superior Spray Oil', 'Captan 80 WDG');
  await app.expectText('Avoid: Captan 80 WDG + 440 Superior Spray Oil');

  await app.tapButton('Create Mix Sheet', 'Create the sheet anyway');
  await app.selectRateUnit('Captan 80 WDG', 'kg/ha');
  await app.fillFields({
    'Field size': '8,5',
    'Spray volume': '1,000',
    'Tank size': '2000',
    'Rate of Captan 80 WDG': '2.8',
    'Rate of 440 Superior Spray Oil': '10',
  });
  await app.tapButton('Save');
  await app.expectText('Saved');

  await page.reload();
  await app.openTab('Sheets');
  await app.tapButton('Captan 80 WDG + 1 more');
  await expect(page.getByLabel('Field size')).toHaveValue('8.5');
  await app.expectFigures(
    'Tanks: 5',
    'Per tank: 2 ha',
    'Full tank: 5.6 kg',
    'Last tank: 1.4 kg',
    'Field: 85 L',
  );
});

test('a touch swipe deletes a sheet after a confirmation', async ({ app, context, page }) => {
  await app.openApp({ samples: '0' });
  await app.openTab('Sheets');
  const row = app.getControl('button', 'Corn post, Home Quarter');
  const { y } = await row.boundingBox();

  const session = await context.newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y: y + 20 }],
  });
  for (let x = 280; x >= 100; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y + 20 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await app.tapButton('Delete sheet');
  await expect(page.getByRole('button', { name: /^Actions for/ })).toHaveCount(2);
  await expect(row).toBeHidden();
});
