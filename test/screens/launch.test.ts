import { launchApp } from '../support/renderApp';

const mockLaunchEvents: string[] = [];

jest.mock('expo-splash-screen', () => ({
  hide: () => mockLaunchEvents.push('first_screen_shown'),
}));
// A module is evaluated once per file, so this file holds a single test.
jest.mock('../../assets/catalog/catalog.json', () => {
  mockLaunchEvents.push('catalog_loaded');
  return jest.requireActual('../../assets/catalog/catalog.json');
});

it('shows the first screen of a fresh install before it loads the bundled catalog', async () => {
  await launchApp();

  expect(mockLaunchEvents).toEqual(['first_screen_shown', 'catalog_loaded']);
});
