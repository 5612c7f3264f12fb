import { executeReviewerSql } from '../dev/server/e2eServer';
import { expect, test } from './support/fixtures';

const REPORT_TEXT = 'These two left flakes on the strainer.';

function findOpenReports() {
  return executeReviewerSql(
    `SELECT product_names FROM open_feedback_reports WHERE text = '${REPORT_TEXT}'`,
  );
}

test('a report written offline becomes a precaution on the phone', async ({
  app,
  context,
  page,
}) => {
  await app.openFreshInstall();
  await app.pickProducts('Abamex', '41-A');
  await context.setOffline(true);
  await app.tapButton('Send feedback about a missing precaution');
  await app.fillFields({ 'What happened?': REPORT_TEXT });
  await app.tapButton('Send feedback');
  await app.expectText('goes out once you’re online');
  expect(findOpenReports()).toEqual([]);

  await context.setOffline(false);
  await app.expectText('Thank you');
  expect(JSON.stringify(findOpenReports())).toMatch(/Abamex.*41-A/);

  executeReviewerSql(`
    INSERT INTO precautions
      (id, problem_id, selector_a, selector_b, severity, summary, message, source, published)
    VALUES ('test-flakes', 'test-flakes', '{"productIds": ["abamex"]}', '{"productIds": ["41-a"]}',
      'caution', 'Flakes can form.', 'Jar test first.', 'Test report', true)`);
  await app.tapButton('Done');
  await app.openTab('Settings');
  await app.tapButton(/^Check now/);
  await app.expectText('The catalog was updated.');

  // The download must serve the next launch without the server.
  await page.route('**/catalog?*', (route) => route.abort());
  await page.reload();
  await app.expectText('Caution: Abamex + 41-A');
});
