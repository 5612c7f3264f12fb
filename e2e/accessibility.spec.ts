import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '../src/config/theme';
import { AppPage } from './support/AppPage';
import { findClippedText, findSmallTargets, waitForStableLayout } from './support/layout';
import { TOUR_START_TIME, TOURS } from './tours';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

async function findControlProblems(page) {
  return [
    ...(await findSeriousViolations(page)),
    ...(await findSmallTargets(page, MIN_TOUCH_TARGET)),
  ];
}

async function collectProblems(app, runTour, findProblems) {
  const problems = [];
  await app.page.clock.install({ time: TOUR_START_TIME });
  await runTour(app, async (stateName) => {
    await waitForStableLayout(app.page);
    problems.push(...(await findProblems(app.page)).map((problem) => `${stateName}: ${problem}`));
  });
  return problems;
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName}: every control is accessible`, async ({ page }) => {
    expect(await collectProblems(new AppPage(page), runTour, findControlProblems)).toEqual([]);
  });

  test(`${tourName}: no text is clipped at 320 pt and 200% text size`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 900 });
    expect(
      await collectProblems(new AppPage(page, { fontScale: '2' }), runTour, findClippedText),
    ).toEqual([]);
  });
}
