import {parseRecordData} from '../records';

const SHIFT = {
  start: '2027-07-01T06:00:00.000Z',
  end: '2027-07-01T14:00:00.000Z',
  zone: 'Europe/Athens',
};

it("saves a shift with its zone's offset at the start", () => {
  expect(parseRecordData('shift', SHIFT)).toEqual({
    ...SHIFT,
    utcOffsetMinutes: 180,
  });
});

it('reads a zone that this phone does not know as the saved offset', () => {
  const data = {...SHIFT, zone: 'Europe/Renamed', utcOffsetMinutes: 180};

  expect(parseRecordData('shift', data).zone).toBe('UTC+3');
});

it('refuses an unknown zone without an offset', () => {
  expect(() =>
    parseRecordData('shift', {...SHIFT, zone: 'Europe/Renamed'}),
  ).toThrow('zone must be an IANA name');
});
