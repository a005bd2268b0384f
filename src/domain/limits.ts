export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MIN_BLOCK_MINUTES = 5;
export const MAX_BLOCK_MINUTES = 720;

export const MAX_PLACE_NAME_LENGTH = 40;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 150;

/** iOS monitors at most 20 regions per app. */
export const MAX_MONITORED_REGIONS = 20;

/** A fix with a larger radius of uncertainty counts as no fix. */
export const MAX_FIX_ACCURACY_M = 500;
