import {COVER_NAMES, getCoverName} from '../covers';

const EVENT_ID = '00000000-0000-4000-8000-000000000001';

it.each(COVER_NAMES)('returns the chosen cover %s', coverName => {
  expect(getCoverName({id: EVENT_ID, data: {coverName}})).toBe(coverName);
});

it.each([undefined, 'fireworks'])(
  'returns a known cover for coverName %s',
  coverName => {
    expect(COVER_NAMES).toContain(
      getCoverName({id: EVENT_ID, data: {coverName}}),
    );
  },
);
