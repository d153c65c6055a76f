export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MIN_METERED_SEC = 1 / 8000;
export const MAX_METERED_SEC = DAY;
export const MAX_CORRECTED_SEC = 7 * DAY;
export const MIN_TIMED_SEC = 1;

export const MIN_EXPONENT = 1;
export const MAX_EXPONENT = 2;

export const MAX_FILTER_STOPS = 30;
export const MAX_FILTERS = 10;
