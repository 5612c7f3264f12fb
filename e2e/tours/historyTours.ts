import type { Tour } from './Tour';

export const HISTORY_TOURS: Record<string, Tour> = {
  async history(app, visitState) {
    await app.openApp({ samples: '320' });
    await app.openTab('Logs');
    await app.expectText('Time for a backup');
    await visitState('list');
    await app.tapButton('Export records');
    await app.expectText('Part 2 of 2');
    await visitState('export-parts');
    await app.tapButton(/^Filter/);
    await app.tapControl('checkbox', '2026');
    await app.tapControl('checkbox', '2025');
    await app.tapControl('checkbox', 'Creek Bottom');
    await app.tapControl('switch', 'Restricted use');
    await visitState('filter');
    await app.tapButton(/^Show \d+ logs/, 'Back');
    await visitState('filtered');
    await app.fillFields({ 'Search logs': 'orchard' });
    await visitState('no-results');
    await app.tapButton('Export records');
    await visitState('nothing-to-export');
  },

  async backup(app, visitState) {
    await app.openApp({ samples: '12' });
    await app.openTab('Settings');
    await app.tapButton(/^Backup and restore/);
    await visitState('start');
    const file = await app.shareFile('Back up now');
    await visitState('confirmation');
    await app.tapButton('Yes, it’s saved');
    await app.pickFile('Restore from a file', file);
    await app.expectText('What restoring would do');
    await visitState('preview');
    await app.tapButton('Restore');
    await visitState('restored');
    await app.tapButton('OK');
    await app.pickFile('Restore from a file', { name: 'notes.txt', text: 'Not a backup' });
    await visitState('foreign-file');
  },
};
