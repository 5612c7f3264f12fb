import type { Tour } from './Tour';

const LOCATION_OUTCOMES = [
  'pending',
  'denied',
  'services_off',
  'timed_out',
  'low_accuracy',
  'approximate',
];

export const LOG_TOURS: Record<string, Tour> = {
  async 'active-log'(app, visitState) {
    await app.openApp({ samples: '4', billing: 'owned' });
    await app.openTab('Sheets');
    await app.tapButton('Soybean post, North 190', 'Start Spray Log');
    await visitState('draft');
    await app.tapButton('Start', 'Capture weather');
    await app.expectText('Forecast for this place');
    await app.page.clock.fastForward('01:24:05');
    await visitState('running');
    await app.tapButton('Enter by hand');
    await app.fillFields({ 'Wind speed': '12', Gusts: '17', Temperature: '74' });
    await app.tapControl('radio', 'SW');
    await visitState('weather-form');
    await app.page.context().setOffline(true);
    await app.tapButton('Save weather', 'Pause', 'Capture weather');
    await visitState('paused-offline');
    await app.tapButton('Resume', 'Back');
    await app.openTab('Logs');
    await visitState('list');
    await app.tapButton('New log', /^Start a spray log/, /^Corn post/);
    await visitState('second-log');
    await app.tapButton('Open that log', 'Finish');
    await visitState('finish-confirmation');
    await app.tapButton('Finish log');
    await app.expectText('Finished after');
    await visitState('finish-details');
  },

  async 'interrupted-job'(app, visitState) {
    await app.openApp({ samples: '0' });
    await app.openTab('Sheets');
    await app.tapButton('Corn post, Home Quarter', 'Load the tank');
    await app.tapButton('Added', 'Added', 'Added', 'Added', 'Added', 'Load is ready', 'Close');
    await app.fillFields({ 'Rate of Callisto': '2.5' });
    await app.tapButton('Start Spray Log', 'Start');
    await visitState('mix-choice');
    await app.tapButton(/^As loaded/, /^Load the tank/);
    await visitState('sheet-diverged');
    await app.tapButton('Close', 'Finish', 'Finish log');
    await app.fillFields({ 'Area treated': '70' });
    await app.tapButton('Save record', /^Plan the remaining/);
    await visitState('residual-choice');
    await app.tapButton('Yes, 150 gal', 'Load the tank');
    await visitState('residual-check');
  },

  async location(app, visitState) {
    await app.openApp({ samples: '0', location: 'pending' });
    await app.openTab('Logs');
    await app.tapButton('Start a spray log', 'Continue without a sheet', 'Start');
    await app.expectText('Running');
    for (const location of LOCATION_OUTCOMES) {
      await app.openApp(
        location === 'denied' ? { location, notifications: 'denied' } : { location },
      );
      await app.tapButton(/^Open the running log/, /^(Get|Retake) location/);
      await app.page.clock.fastForward('00:30');
      await visitState(location);
    }
  },

  async record(app, visitState) {
    await app.openApp({ samples: '4' });
    await app.openTab('Logs');
    await app.tapButton(/^Keep out of Home Quarter/, 'Edit');
    await app.fillFields({ 'Area treated': '120', 'Target pest': '' });
    await visitState('edit');
    await app.tapButton('Save record');
    await visitState('detail');
    await app.tapButton('Share');
    await app.tapControl('radio', 'Social post');
    await visitState('share');
    await app.tapButton('Back', 'Delete log');
    await visitState('delete');
    await app.tapButton('Delete', 'New log', /^Enter a past job/);
    await visitState('choose-sheet');
    await app.tapButton('Continue without a sheet');
    await app.fillFields({ 'End time': '05:00' });
    await visitState('past-job-error');
    await app.tapButton('Close', 'Discard');
    await app.openTab('Settings');
    await app.tapButton('Recently deleted');
    await visitState('recently-deleted');
  },
};
