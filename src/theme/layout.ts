/** Sizes in dp, for props that take a number instead of a class. */
export const GUTTER = 20;
export const CARD_GAP = 12;

/** Text scales with the system setting up to this factor, at which every layout still holds. */
export const MAX_FONT_SCALE = 1.5;
