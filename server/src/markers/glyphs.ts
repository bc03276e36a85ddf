export const GLYPH_HEIGHT = 16;
export const GLYPH_GAP = 4.6;
export const GLYPH_STROKE_WIDTH = 2.9;

/** The centre lines of the characters in marker labels, as SVG paths from x = 0 to `width`. */
export const GLYPHS: Partial<Record<string, { width: number; path: string }>> = {
  '0': { width: 10.4, path: 'M5.2 0C1.6 0 0 3 0 8s1.6 8 5.2 8 5.2-3 5.2-8S8.8 0 5.2 0Z' },
  '1': { width: 5, path: 'M0 3.2 5 0v16' },
  '2': { width: 9.6, path: 'M0 4C.4-1.4 9.3-1.4 9.3 4.3 9.3 8 4 11.5 0 16h9.6' },
  '3': {
    width: 10,
    path: 'M.4 3C1.5-1.2 9.3-1.2 9.3 3.9 9.3 6.5 7 7.7 4.3 7.7 7.5 7.7 10 9 10 11.8 10 17.2 1 17.4 0 12.8',
  },
  '4': { width: 11.4, path: 'M8.4 16V0h-.9L0 12h11.4' },
  '5': { width: 9.8, path: 'M8.8 0H1.4L.6 7.7C3.5 4.6 9.8 5.5 9.8 11 9.8 17.2 1 17.3 0 12.8' },
  '6': {
    width: 10.2,
    path: 'M9.6 2.4C7.5-1.6 0-1.6 0 8.5v2.5a5.1 5 0 0 0 10.2 0A5.1 5 0 0 0 0 11',
  },
  '7': { width: 9.8, path: 'M0 0h9.8L2.6 16' },
  '8': {
    width: 10.2,
    path: 'M5.1 7.6a4.4 3.8 0 0 0 0-7.6 4.4 3.8 0 0 0 0 7.6 5.1 4.2 0 0 0 0 8.4 5.1 4.2 0 0 0 0-8.4Z',
  },
  '9': { width: 10.2, path: 'M.6 13.6c2.1 4 9.6 4 9.6-6.1V5A5.1 5 0 0 0 0 5a5.1 5 0 0 0 10.2 0' },
  '+': { width: 8, path: 'M0 8h8M4 4v8' },
};
