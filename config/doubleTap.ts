/** A press within this time and distance of the previous one is the second half of a double tap. */
export const DOUBLE_TAP = { intervalMs: 500, radiusPt: 20 };
