/** The limit for game text in a fixed area: bars that do not scroll, and rows of scores. */
export const MAX_FIXED_FONT_SCALE = 1.4;

/** A question and its clue share the screen with the countdown and every choice. */
export const MAX_QUESTION_FONT_SCALE = 1.75;
