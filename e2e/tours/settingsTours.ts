import type { Tour } from './Tour';

export const SETTINGS_TOURS: Record<string, Tour> = {
  async settings(app, visitState) {
    await app.openApp({ samples: '0', notifications: 'denied' });
    await app.openTab('Settings');
    await visitState('main');
    await app.tapButton(/^Applicator profile/);
    await visitState('profile');
    await app.tapButton('Back', 'What leaves this phone');
    await visitState('privacy');
    await app.tapButton('Back', 'Data credits');
    await visitState('credits');
    await app.tapButton('Back');
    await app.tapControl('radio', 'Metric');
    await app.openTab('Sheets');
    await app.tapButton('Corn post, Home Quarter');
    await visitState('metric-sheet');
  },

  async purchase(app, visitState) {
    async function openPurchaseScreen(parameters: Record<string, string>): Promise<void> {
      await app.openApp({ samples: '0', ...parameters });
      await app.openTab('Settings');
      await app.tapButton(/^Weather capture/);
    }

    await openPurchaseScreen({ billing: 'unavailable' });
    await app.expectText('The store isn’t available');
    await visitState('unavailable');
    for (const billing of ['cancelled', 'failed', 'pending']) {
      await openPurchaseScreen({ billing });
      await app.tapButton(/^Unlock for/);
      await app.expectText(/canceled|didn’t go through|is pending/);
      await visitState(billing);
    }
    await openPurchaseScreen({});
    await app.expectText(/^Unlock for/);
    await visitState('offer');
    await app.tapButton(/^Unlock for/);
    await app.expectText('Weather capture is unlocked');
    await visitState('owned');
  },
};
