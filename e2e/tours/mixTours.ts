import type { Tour } from './Tour';

export const MIX_TOURS: Record<string, Tour> = {
  async 'first-launch'(app, visitState) {
    await app.openApp();
    await app.expectText('The label comes first');
    await visitState('label-notice');
    await app.tapButton('I understand');
    await visitState('mix');
    for (const tab of ['Sheets', 'Favorites', 'Logs']) {
      await app.openTab(tab);
      await visitState(tab.toLowerCase());
    }
    await app.tapButton('Start a spray log');
    await visitState('new-log');
    await app.tapButton('Back');
    await app.openTab('Settings');
    await app.tapButton('Recently deleted');
    await visitState('deleted-logs');
    await app.tapButton('Back', 'Your feedback');
    await visitState('feedback');
  },

  async picker(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.tapButton('Add products');
    await app.expectText('Recently used');
    await visitState('recent');
    await app.fillFields({ 'Search products': 'roundup' });
    await app.tapControl('checkbox', 'Herbicides');
    await app.tapControl('checkbox', 'Roundup PowerMAX');
    await visitState('search');
    await app.fillFields({ 'Search products': 'albaugh rimsulfuron' });
    await visitState('long-names');
    await app.tapButton(/^Info on Albaugh Rimsulfuron 18.4%/);
    await visitState('detail');
    await app.tapButton(/^Copy and correct/);
    await visitState('copy');
    await app.tapButton('Back', 'Back');
    await app.tapControl('checkbox', 'Herbicides');
    await app.fillFields({ 'Search products': 'Co-op Gly 5.4' });
    await visitState('no-results');
    await app.tapButton('Add your own product', 'Save and add to mix');
    await visitState('custom-errors');
    await app.tapButton(/^Formulation/);
    await visitState('formulations');
  },

  async mix(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.expectText('Mixing order');
    await visitState('order');
    await app.tapButton(/^Caution: Select Max/);
    await visitState('precaution');
    await app.tapButton('Back', 'Reorder', 'Move Induce up');
    await visitState('reorder');
    await app.tapButton('Reset to the guideline order', 'Done reordering');
    await app.pickProducts('Engenia', 'Liberty 280 SL');
    await visitState('avoid');
    await app.tapButton('Create Mix Sheet');
    await visitState('avoid-confirmation');
    await app.tapButton('Go back');
    await app.openTab('Favorites');
    await visitState('favorites');
    await app.openApp({ storage: 'full' });
    await app.tapButton('Remove Induce');
    await visitState('write-failure');
  },

  async feedback(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.tapButton('Send feedback about a missing precaution');
    await app.page.context().setOffline(true);
    await app.tapControl('checkbox', 'Zidua SC');
    await app.fillFields({ 'What happened?': 'The mix left a film on the screens in cold water.' });
    await visitState('form');
    await app.tapButton('Send feedback');
    await visitState('queued');
    await app.tapButton('See your feedback');
    await visitState('reports');
  },
};
