/** The cards float over the map and cannot scroll. The step list shows the text at full size. */
export const MAX_CARD_FONT_SCALE = 1.4;
