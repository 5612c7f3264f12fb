export const MAX_MIX_PRODUCT_COUNT = 19;
/** In the rate's US unit. */
export const MAX_RATE = 1000;
export const MAX_CONTAINER_SIZE = 100_000;

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 240;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_QUERY_LENGTH = 80;
export const MAX_INGREDIENT_COUNT = 20;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;

export const MAX_REENTRY_INTERVAL_HOURS = 2400;
export const MAX_PREHARVEST_INTERVAL_DAYS = 730;

export const LOW_ACCURACY_THRESHOLD_M = 100;
export const HIGH_WIND_THRESHOLD_MPH = 10;
export const INVERSION_THRESHOLD_MPH = 3;
/** A rate that differs from the last one by more than this factor needs a confirmation. */
export const RATE_OUTLIER_FACTOR = 4;

export const REQUEST_TIMEOUT_MS = 10_000;
export const DELETED_LOG_RETENTION_DAYS = 30;
export const BACKUP_REMINDER_DAYS = 30;
export const MAX_LOGS_PER_PDF = 300;
export const MAX_IMPORT_SIZE_MB = 50;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1_000_000;
