/** `hue` is a team hue; without one, the artwork is on the brand's apricot. */
export const TEMPLATE_ARTWORK = {
  trivia: {illustration: 'template-trivia-quiz', hue: 'yellow'},
  song: {illustration: 'template-guess-the-song', hue: 'pink'},
  movie: {illustration: 'template-guess-the-movie', hue: 'blue'},
  artist: {illustration: 'template-guess-the-artist', hue: 'purple'},
  logo: {illustration: 'template-guess-the-logo', hue: 'teal'},
  flag: {illustration: 'template-guess-the-flag'},
  place: {illustration: 'template-guess-the-place', hue: 'lime'},
  emoji: {illustration: 'template-emoji-puzzle', hue: 'indigo'},
  baby_photo: {illustration: 'template-whose-baby-photo', hue: 'red'},
  custom: {illustration: 'template-custom', hue: 'teal'},
};

/** The colour behind a template's artwork. Text on it is `onPrimaryFixed`. */
export const getTemplateColor = ({colors, teamColors}, template) =>
  teamColors[TEMPLATE_ARTWORK[template].hue]?.base ?? colors.primaryFixed;
