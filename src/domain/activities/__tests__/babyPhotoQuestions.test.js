import {buildBabyPhotoQuestions} from '../babyPhotoQuestions';

const buildMembers = (...names) =>
  names.map((name, index) => ({userId: `user-${index}`, name}));

const buildSubmissions = members =>
  members.map(({userId, name}) => ({
    authorId: userId,
    data: {media: `photo of ${name}`},
  }));

describe('buildBabyPhotoQuestions', () => {
  const members = buildMembers('Ada', 'Ben', 'Cleo', 'Dev', 'Eve', 'Finn');

  it('asks about each photo once, with its author as the answer', () => {
    const questions = buildBabyPhotoQuestions({
      submissions: buildSubmissions(members.slice(0, 2)),
      members,
    });

    expect(questions.map(({answer, media}) => [answer, media]).sort()).toEqual([
      ['Ada', 'photo of Ada'],
      ['Ben', 'photo of Ben'],
    ]);
  });

  it('takes the other choices from submitters first', () => {
    const [question] = buildBabyPhotoQuestions({
      submissions: buildSubmissions(members.slice(0, 4)),
      members,
    });

    expect(question.choices.sort()).toEqual(['Ada', 'Ben', 'Cleo', 'Dev']);
  });

  it('fills the choices with other members', () => {
    const [question] = buildBabyPhotoQuestions({
      submissions: buildSubmissions(members.slice(0, 1)),
      members: members.slice(0, 3),
    });

    expect(question.choices.sort()).toEqual(['Ada', 'Ben', 'Cleo']);
  });

  it('offers a shared name once', () => {
    const namesakes = buildMembers('Ada', 'Ada', 'Ben');

    const [question] = buildBabyPhotoQuestions({
      submissions: buildSubmissions(namesakes.slice(0, 1)),
      members: namesakes,
    });

    expect(question.choices.sort()).toEqual(['Ada', 'Ben']);
  });

  it('leaves out the photo of a former member', () => {
    const submissions = buildSubmissions(members.slice(0, 1));

    expect(
      buildBabyPhotoQuestions({submissions, members: members.slice(1)}),
    ).toEqual([]);
  });

  it('applies the question count and time limit', () => {
    const questions = buildBabyPhotoQuestions({
      submissions: buildSubmissions(members),
      members,
      questionCount: 2,
      timeLimitSec: 40,
    });

    expect(questions.map(question => question.timeLimitSec)).toEqual([40, 40]);
  });
});
