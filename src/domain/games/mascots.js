/** A game team's id is the key of its mascot. */
export const MASCOTS = {
  fox: {emoji: '🦊', hue: 'yellow'},
  owl: {emoji: '🦉', hue: 'teal'},
  flamingo: {emoji: '🦩', hue: 'pink'},
  whale: {emoji: '🐳', hue: 'blue'},
  frog: {emoji: '🐸', hue: 'lime'},
  octopus: {emoji: '🐙', hue: 'purple'},
  crab: {emoji: '🦀', hue: 'red'},
  unicorn: {emoji: '🦄', hue: 'indigo'},
};

export const TEAM_IDS = Object.keys(MASCOTS);
export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_COUNT = TEAM_IDS.length;
