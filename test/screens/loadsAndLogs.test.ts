import { fillFields, tapButton } from '../support/actions';
import { createSoybeanSheet } from '../support/fixtures';
import { finishLog, openSheet, startLogFromSheet } from '../support/flows';
import { expectFigures, expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';

describe('starting a log after a rate was edited during loading', () => {
  it.each([
    [/^As loaded/, 'Rate: 12 fl oz/ac'],
    [/^As on the sheet now/, 'Rate: 16 fl oz/ac'],
  ])('records the mix chosen with %s', async (choice, expectedFigure) => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    await tapButton('Load the tank', 'Added', 'Added', 'Close');
    await fillFields({ 'Rate of Select Max': '16' });

    await tapButton('Start Spray Log', 'Start', choice);
    await finishLog();

    expectFigures(expectedFigure);
  });
});

describe('finishing a log', () => {
  it('warns that a load is partly mixed', async () => {
    await renderApp({ sheets: [createSoybeanSheet()] });
    await startLogFromSheet('Soybean post');
    await tapButton(/^Load the tank/, 'Added', 'Close');

    await tapButton('Finish');

    expectText(/Load 1 is only partly mixed/);
  });
});
