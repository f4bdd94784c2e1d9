import countBy from 'lodash/countBy';
import {getGameAsset} from '../../../assets/games';
import {questionSchema} from '../../records/activities';
import {
  buildPackQuestion,
  generateRound,
  isUneditedPackQuestion,
  loadPack,
} from '../questionPacks';

const MIN_PACK_SIZES = {
  trivia: 150,
  song: 24,
  movie: 50,
  artist: 50,
  logo: 60,
  flag: 190,
  place: 50,
  emoji: 60,
};

const listPackQuestions = template => {
  const pack = loadPack(template);
  return pack.entries.map(entry => buildPackQuestion(pack, entry, 20));
};

const listSourceIds = questions => questions.map(question => question.sourceId);

describe.each(Object.entries(MIN_PACK_SIZES))(
  'the %s pack',
  (template, minSize) => {
    const questions = listPackQuestions(template);

    it(`has at least ${minSize} questions`, () => {
      expect(questions.length).toBeGreaterThanOrEqual(minSize);
    });

    it('holds only valid questions', () => {
      expect(
        questions.filter(
          question => !questionSchema.safeParse(question).success,
        ),
      ).toEqual([]);
    });

    it('repeats no id', () => {
      expect(new Set(listSourceIds(questions)).size).toBe(questions.length);
    });

    it('repeats no question', () => {
      const contents = questions.map(({prompt, clue, assetId}) =>
        [prompt, clue, assetId].join(),
      );

      expect(new Set(contents).size).toBe(questions.length);
    });

    it('never states the answer in the fields that players receive', () => {
      const leakingQuestions = questions.filter(
        ({prompt, clue, assetId, answer}) =>
          [prompt, clue, assetId]
            .join()
            .toLowerCase()
            .includes(answer.toLowerCase()),
      );

      expect(leakingQuestions).toEqual([]);
    });
  },
);

describe('pack content', () => {
  it('has six trivia categories', () => {
    expect(
      Object.keys(countBy(loadPack('trivia').entries, 'category')),
    ).toHaveLength(6);
  });

  it.each([
    ['Chad', 'Romania'],
    ['Indonesia', 'Monaco'],
  ])('never offers %s with %s', (first, second) => {
    const choicesWithFirst = listPackQuestions('flag')
      .filter(({choices}) => choices.includes(first))
      .flatMap(({choices}) => choices);

    expect(choicesWithFirst).toContain(first);
    expect(choicesWithFirst).not.toContain(second);
  });
});

describe('getGameAsset', () => {
  it.each([
    ['flag', 'image'],
    ['logo', 'image'],
    ['place', 'image'],
    ['song', 'audio'],
  ])(
    'resolves every %s question to an asset of kind %s',
    (template, expectedKind) => {
      const kinds = listPackQuestions(template).map(
        ({assetId}) => getGameAsset(assetId)?.kind,
      );

      expect(new Set(kinds)).toEqual(new Set([expectedKind]));
    },
  );

  it.each(['flag-00000000', 'poster-1', undefined])(
    'returns undefined for %s',
    assetId => {
      expect(getGameAsset(assetId)).toBeUndefined();
    },
  );
});

describe('generateRound', () => {
  const songIds = listSourceIds(listPackQuestions('song'));

  it('draws the default number of distinct questions, with the default time limit', () => {
    const round = generateRound({template: 'song'});

    expect(new Set(listSourceIds(round)).size).toBe(8);
    expect(countBy(round, 'timeLimitSec')).toEqual({30: 8});
  });

  it('draws evenly from the categories', () => {
    const sourceIds = listSourceIds(
      generateRound({template: 'trivia', questionCount: 12}),
    );

    const entries = loadPack('trivia').entries.filter(({id}) =>
      sourceIds.includes(id),
    );
    expect(Object.values(countBy(entries, 'category'))).toEqual([
      2, 2, 2, 2, 2, 2,
    ]);
  });

  it('avoids recently played questions', () => {
    const round = generateRound({
      template: 'song',
      recentSourceIds: songIds.slice(8),
    });

    expect(new Set(listSourceIds(round))).toEqual(new Set(songIds.slice(0, 8)));
  });

  it('repeats the questions played longest ago once the pack is used up', () => {
    const round = generateRound({
      template: 'song',
      questionCount: 3,
      recentSourceIds: [...songIds, songIds[0]],
    });

    expect(listSourceIds(round)).toEqual(songIds.slice(1, 4));
  });

  it('returns fewer questions instead of an excluded one', () => {
    const round = generateRound({
      template: 'song',
      excludedSourceIds: songIds.slice(1),
    });

    expect(listSourceIds(round)).toEqual([songIds[0]]);
  });

  it('puts the answer at every index of the choices', () => {
    const answerIndexes = listPackQuestions('flag').map(({choices, answer}) =>
      choices.indexOf(answer),
    );

    expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('isUneditedPackQuestion', () => {
  const [question] = listPackQuestions('trivia');

  it.each([
    [{timeLimitSec: 45, clue: ''}, true],
    [{prompt: 'Where is our Australian office?'}, false],
    [{choices: [question.answer, 'Hobart']}, false],
    [{sourceId: undefined}, false],
  ])('with the changes %j returns %s', (changes, expected) => {
    expect(isUneditedPackQuestion('trivia', {...question, ...changes})).toBe(
      expected,
    );
  });
});
