import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import shuffle from 'lodash/shuffle';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';
import {TEMPLATE_DEFAULTS} from './activityTemplates';

// A pack is evaluated on first use, so none adds to the app's start-up time.
const PACK_LOADERS = {
  trivia: () => require('../../assets/games/packs/trivia.json'),
  song: () => require('../../assets/games/packs/song.json'),
  movie: () => require('../../assets/games/packs/movie.json'),
  artist: () => require('../../assets/games/packs/artist.json'),
  logo: () => require('../../assets/games/packs/logo.json'),
  flag: () => require('../../assets/games/packs/flag.json'),
  place: () => require('../../assets/games/packs/place.json'),
  emoji: () => require('../../assets/games/packs/emoji.json'),
};

export const hasPack = template => template in PACK_LOADERS;

export const loadPack = template => PACK_LOADERS[template]();

/** An entry with `distractors` becomes a choice question, and any other a typed one. */
export const buildPackQuestion = (pack, entry, timeLimitSec) => ({
  id: crypto.randomUUID(),
  sourceId: entry.id,
  prompt: entry.prompt ?? pack.prompt,
  ...(entry.clue && {clue: entry.clue}),
  ...(pack.hasAssets && {assetId: entry.id}),
  ...(entry.distractors
    ? {
        answerType: 'choice',
        choices: shuffle([entry.answer, ...entry.distractors]),
      }
    : {answerType: 'text'}),
  answer: entry.answer,
  alternatives: entry.alternatives ?? [],
  timeLimitSec,
});

const getContent = ({
  prompt,
  clue = '',
  media,
  answer,
  choices,
  alternatives,
}) => ({prompt, clue, media, answer, choices: sortBy(choices), alternatives});

/** False when `question` holds any text or photo of the author's own. */
export const isUneditedPackQuestion = (template, question) => {
  if (!question.sourceId) {
    return false;
  }
  const pack = loadPack(template);
  const entry = pack.entries.find(({id}) => id === question.sourceId);
  return (
    Boolean(entry) &&
    isEqual(getContent(question), getContent(buildPackQuestion(pack, entry)))
  );
};

/** A random order that takes from each category in turn. */
const shuffleAcrossCategories = entries =>
  zip(...Object.values(groupBy(shuffle(entries), 'category')))
    .flat()
    .filter(Boolean);

/**
 * Draws questions from a template's pack, never one of `excludedSourceIds`. `recentSourceIds` is ordered oldest
 * first; its entries are drawn only when no others remain, starting with those played longest ago.
 */
export const generateRound = ({
  template,
  questionCount = TEMPLATE_DEFAULTS[template].questionCount,
  timeLimitSec = TEMPLATE_DEFAULTS[template].timeLimitSec,
  recentSourceIds = [],
  excludedSourceIds = [],
}) => {
  const pack = loadPack(template);
  const entriesByRecency = groupBy(
    pack.entries.filter(entry => !excludedSourceIds.includes(entry.id)),
    entry => (recentSourceIds.includes(entry.id) ? 'recent' : 'unplayed'),
  );
  return [
    ...shuffleAcrossCategories(entriesByRecency.unplayed),
    ...sortBy(entriesByRecency.recent, entry =>
      recentSourceIds.lastIndexOf(entry.id),
    ),
  ]
    .slice(0, questionCount)
    .map(entry => buildPackQuestion(pack, entry, timeLimitSec));
};
