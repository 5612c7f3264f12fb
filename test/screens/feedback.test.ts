import { fillFields, tapButton, tapControl } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { getCatalogProducts } from '../support/fixtures';
import { expectText, getButton, getField, listErrors } from '../support/queries';
import { renderApp } from '../support/renderApp';

const REPORT_TEXT = 'The mix left a film on the screens.';

async function openFeedbackForm() {
  const app = await renderApp({ mix: getCatalogProducts('Zidua SC', 'Select Max', 'Induce') });
  await tapButton('Send feedback about a missing precaution');
  return app;
}

async function submitReport(outcome: 'success' | 'rejected' | 'unavailable') {
  const app = await openFeedbackForm();
  app.api.feedbackOutcome = outcome;
  await tapControl('checkbox', 'Zidua SC');
  await tapControl('checkbox', 'Induce');
  await fillFields({ 'What happened?': REPORT_TEXT });
  await tapButton('Send feedback');
  return app;
}

describe('feedback form', () => {
  it('requires a product', async () => {
    await openFeedbackForm();

    await fillFields({ 'What happened?': REPORT_TEXT });

    expect(getButton('Send feedback')).toBeDisabled();
  });

  it.each([
    [9, 'Describe the problem in at least 10 characters.'],
    [1001, 'Use at most 1,000 characters. This has 1,001.'],
  ])('rejects a description of %i characters', async (length, expectedError) => {
    await openFeedbackForm();
    await tapControl('checkbox', 'Induce');

    await fillFields({ 'What happened?': 'x'.repeat(length) });

    expect(listErrors()).toEqual([expectedError]);
    expect(getButton('Send feedback')).toBeDisabled();
  });

  it('asks before discarding a description', async () => {
    await openFeedbackForm();
    await fillFields({ 'What happened?': REPORT_TEXT });

    await tapButton('Back', 'Keep editing');

    expect(getField('What happened?')).toHaveDisplayValue(REPORT_TEXT);
  });

  it('sends the selected products and the text', async () => {
    const { api } = await submitReport('success');

    expectText('Sent for review');
    expect(api.sentReports).toMatchObject([
      { productIds: ['zidua-sc', 'induce'], text: REPORT_TEXT },
    ]);
  });

  it('says that an offline report goes out later', async () => {
    await submitReport('unavailable');

    expectText('Sent for review', /goes out once you’re online/);
  });
});

describe('feedback queue', () => {
  it.each([
    ['Sent', 'success'],
    ['Queued', 'unavailable'],
    ['Rejected', 'rejected'],
  ] as const)('lists a report as %s after the outcome "%s"', async (expectedStatus, outcome) => {
    await submitReport(outcome);

    await tapButton('See your feedback');

    expectText(expectedStatus, 'Zidua SC + Induce', REPORT_TEXT);
  });

  it('sends a queued report on reconnect', async () => {
    const { api, device } = await submitReport('unavailable');
    await tapButton('See your feedback');
    api.feedbackOutcome = 'success';

    await dispatchEvent(() => device.connectivity.emitReconnect());

    expectText('Sent');
  });

  it('sends a queued report once, on the next launch', async () => {
    const app = await submitReport('unavailable');
    app.api.feedbackOutcome = 'success';

    await app.restartApp();
    await app.restartApp();

    expect(app.api.sentReports).toMatchObject([{ text: REPORT_TEXT }]);
  });

  it('does not resend a rejected report', async () => {
    const app = await submitReport('rejected');
    app.api.feedbackOutcome = 'success';

    await app.restartApp();

    expect(app.api.sentReports).toEqual([]);
  });
});
