// Keys in the private settings, so that each follows the user to their other devices.

export const SEEN_BY_KEY = 'blurbs/seen-by';
export const STRIP_HIDDEN_KEY = 'blurbs/hidden';
export const MUTED_PREFIX = 'blurb-muted/';
/** Holds the id and deadline of the blurb that was seen, and is removed at that deadline. */
export const SEEN_PREFIX = 'blurb-seen/';
