import fc from 'fast-check';

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 10);

const EDGE_NUMBERS = [
  -1,
  0,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e21,
];
const EDGE_DATES = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-06-30T23:59:60Z',
  '2027-01-01T00:00Z',
  '2027-01-01T00:00:00.123456789012Z',
  '2027-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00.000Z',
];
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  'constructor',
  "'%_\\",
  'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
];

const isContainer = value => typeof value === 'object' && value !== null;

/** Returns `{path, value}` for every value nested in `container`. */
const listFields = (container, parentPath = []) =>
  Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [
      {path, value},
      ...(isContainer(value) ? listFields(value, path) : []),
    ];
  });

const replaceField = (container, [key, ...path], value) =>
  Object.assign(Array.isArray(container) ? [] : {}, container, {
    [key]: path.length > 0 ? replaceField(container[key], path, value) : value,
  });

/** Values of the same type as `value`, which are the likeliest to pass validation. */
const generateSimilarValue = (value, knownIds) => {
  if (typeof value === 'number') {
    return fc.constantFrom(...EDGE_NUMBERS);
  }
  if (Array.isArray(value)) {
    return fc.constantFrom([], [...value, ...value], knownIds);
  }
  if (knownIds.includes(value)) {
    return fc.oneof(fc.constantFrom(...knownIds), fc.uuid());
  }
  if (typeof value === 'string') {
    return fc.oneof(
      fc.constantFrom(`\0${value.slice(1)}`, `${value}\0`, value.slice(1)),
      fc.constantFrom(...EDGE_STRINGS),
    );
  }
  return fc.oneof(
    ...[EDGE_NUMBERS, EDGE_DATES, EDGE_STRINGS, knownIds].map(values =>
      fc.constantFrom(...values),
    ),
  );
};

/**
 * Calls `checkInput(input, user)` with copies of `validInput` in which one field is replaced or missing.
 * A replaced id is often that of another existing object.
 */
export const checkMutations = (validInput, {org, users}, checkInput) => {
  const fields = listFields(validInput);
  const knownIds = [
    org.id,
    ...users.map(user => user.id),
    ...(JSON.stringify(validInput).match(/(?<=")[\da-f-]{36}(?=")/g) ?? []),
  ];
  const mutatedInputs = fields.map(({path, value}) =>
    fc
      .oneof(
        {weight: 8, arbitrary: generateSimilarValue(value, knownIds)},
        fc.constantFrom(undefined, null, ...EDGE_STRINGS),
        fc.jsonValue({maxDepth: 2}),
      )
      .map(replacement => replaceField(validInput, path, replacement)),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.oneof(...mutatedInputs),
      fc.nat(users.length - 1),
      (input, userIndex) => checkInput(input, users[userIndex]),
    ),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: fields.length * RUNS_PER_FIELD,
      unbiased: true,
      // Requests change the server's state, so shrinking would mislead.
      endOnFailure: true,
    },
  );
};
