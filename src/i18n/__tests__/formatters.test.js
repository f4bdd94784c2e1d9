import {initializeI18n} from '..';
import {formatTime} from '../formatters';
import {formatClockTime, formatLongDate} from '../workFormatters';

afterEach(() => jest.restoreAllMocks());

it('names weekdays and months when formatToParts types them as literals, as Hermes does on iOS', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValue([{type: 'literal', value: 'January'}]);
  initializeI18n('en-GB');

  expect(formatLongDate('2027-01-09')).toBe('Saturday 9 January');
});

describe.each([
  ['en-GB', /^17:30$/],
  ['en-US', /^0?5:30\sPM$/],
  ['ko-KR', /^17:30$/],
])('on a device set to %s', (languageTag, expectedPattern) => {
  beforeEach(() => initializeI18n(languageTag));

  it('formats a local time', () => {
    expect(formatTime(new Date(2027, 0, 9, 17, 30))).toMatch(expectedPattern);
  });

  it('formats a time in another zone', () => {
    expect(formatClockTime('2027-01-09T12:00:00Z', 'Asia/Kolkata')).toMatch(
      expectedPattern,
    );
  });
});
