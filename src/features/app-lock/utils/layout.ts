/** Below this height, the PIN screens drop their emblem and use lower keys to fit unscrolled. */
export const COMPACT_WINDOW_HEIGHT = 700;
