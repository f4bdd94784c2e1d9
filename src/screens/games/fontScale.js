/** The limit for game text in a fixed area: bars that do not scroll, rows of scores, and a question under its countdown. */
export const MAX_FIXED_FONT_SCALE = 1.4;
