import { HISTORY_TOURS } from './historyTours';
import { LOG_TOURS } from './logTours';
import { MIX_TOURS } from './mixTours';
import { SETTINGS_TOURS } from './settingsTours';
import { SHEET_TOURS } from './sheetTours';

export const TOURS = {
  ...MIX_TOURS,
  ...SHEET_TOURS,
  ...LOG_TOURS,
  ...HISTORY_TOURS,
  ...SETTINGS_TOURS,
};

/** A morning in the spraying season. */
export const TOUR_START_TIME = new Date('2026-06-18T10:17:00-05:00');
