import {isAnswerCorrect} from '../answerMatching';

describe('isAnswerCorrect', () => {
  it.each([
    [' le diner ', 'Le Dîner'],
    ['diner', 'Le Dîner'],
    ['beatles', 'The Beatles'],
    ['thebeatles', 'The Beatles'],
    ['a rainbow', 'Rainbow'],
    ['spider man', 'Spider-Man'],
    ["cote d'ivoire", 'Côte d’Ivoire'],
    ['fish and chips', 'Fish & Chips'],
    ['tromso', 'Tromsø'],
    ['STRASSE', 'Straße'],
    ['istanbul', 'İstanbul'],
    ['Austrelia', 'Australia'],
    ['Austalia', 'Australia'],
    ['Austrralia', 'Australia'],
    ['Austarlia', 'Australia'],
    ['москва', 'Москва'],
    ['ΑΘΗΝΑ', 'Αθήνα'],
    ['مِصر', 'مصر'],
    ['東京', '東京'],
    ['١٩٨٤', '1984'],
    ['１９８４', '1984'],
    ['1000', '1,000'],
    ['3,14', '3.14'],
    ['apollo13', 'Apollo 13'],
    ['!!!', '!!!'],
    ['🍕', '🍕'],
  ])('accepts "%s" for "%s"', (typedAnswer, expectedAnswer) => {
    expect(isAnswerCorrect(typedAnswer, expectedAnswer)).toBe(true);
  });

  it.each([
    ['Austria', 'Australia'],
    ['Ireland', 'Iceland'],
    ['Slovakia', 'Slovenia'],
    ['The Clown', 'The Crown'],
    ['!!!', 'مصر'],
    ['???', '!!!'],
    ['', 'Paris'],
    ['the', 'The Beatles'],
    ['京都', '東京'],
    ['कम', 'काम'],
    ['かき', 'かぎ'],
    ['🍔', '🍕'],
    ['C', 'C++'],
    ['C', 'C#'],
    ['1985', '1984'],
    ['Apollo 11', 'Apollo 13'],
    ['Toy Story', 'Toy Story 3'],
    ['Henry VII', 'Henry VIII'],
    ['314', '3.14'],
    ['40', '-40'],
    ['299792459', '299792458'],
  ])('rejects "%s" for "%s"', (typedAnswer, expectedAnswer) => {
    expect(isAnswerCorrect(typedAnswer, expectedAnswer)).toBe(false);
  });
});
