/** Under reduced motion, a fade of this length replaces movement. */
export const REDUCED_MOTION_FADE_MS = 150;
