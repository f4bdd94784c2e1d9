/** The default round of each template, in the order of the picker. */
export const TEMPLATE_DEFAULTS = {
  trivia: {questionCount: 10, timeLimitSec: 20},
  song: {questionCount: 8, timeLimitSec: 30},
  movie: {questionCount: 10, timeLimitSec: 20},
  artist: {questionCount: 10, timeLimitSec: 20},
  logo: {questionCount: 10, timeLimitSec: 15},
  flag: {questionCount: 10, timeLimitSec: 20},
  place: {questionCount: 10, timeLimitSec: 20},
  emoji: {questionCount: 10, timeLimitSec: 30},
  baby_photo: {questionCount: 12, timeLimitSec: 15},
  custom: {questionCount: 0, timeLimitSec: 20},
};
