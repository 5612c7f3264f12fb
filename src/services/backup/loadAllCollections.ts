import type { Services } from '../createServices';

/** Returns false if a collection could not be listed. */
export async function loadAllCollections(services: Services): Promise<boolean> {
  const { favorites, customProducts, feedbackReports, loadProgress, sheets, logs } = services;
  const collections = [favorites, customProducts, feedbackReports, loadProgress, sheets, logs];
  for (const collection of collections) await collection.loadAllRecords();
  return collections.every(({ state }) => state.getState().loadStatus === 'loaded');
}
