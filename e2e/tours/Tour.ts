import type { AppPage } from '../support/AppPage';

/** Navigates through a feature and calls `visitState` on each of its screens and states. */
export type Tour = (app: AppPage, visitState: (name: string) => Promise<void>) => Promise<void>;
