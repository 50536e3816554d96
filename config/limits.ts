// The server enforces the same values. Text lengths are in code points.
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_VISIT_TRAP_COUNT = 1000;
export const MAX_CLOCK_DRIFT_MS = 5 * 60_000;
export const MAX_CATCH_COUNT = 100_000;
export const MAX_BAIT_AMOUNT_GRAMS = 100_000;
export const MAX_INTERVAL_DAYS = 3650;
export const MAX_ACTIVATION_CAPACITY = 100_000;
export const MIN_SIGNAL_TIMEOUT_MIN = 15;
export const MAX_COMPANY_TIMEOUT_MIN = 24 * 60;
export const MAX_TYPE_TIMEOUT_MIN = 7 * 24 * 60;
export const MAX_BATCH_TRAP_COUNT = 200;
export const MAX_PAGE_SIZE = 500;
export const MAX_IDS_PER_REQUEST = 100;

/** The app's own limit: about 70 pages, which a phone's web view lays out in one piece. */
export const MAX_PDF_ROW_COUNT = 2000;
