import fc from 'fast-check';

/** Selects an item by a step's random `choice`. Returns undefined for an empty list. */
export const selectItem = (items, choice) => items[choice % items.length];

/**
 * Returns at least `operationCount` steps, `{name, memberChoice, choice}`, in an order that `seed` determines.
 * Each of `operations` occurs in proportion to its `weight`, and at least once.
 */
export const buildPlan = (operations, {operationCount, seed}) => {
  const entries = Object.entries(operations);
  const totalWeight = entries.reduce((sum, [, {weight}]) => sum + weight, 0);
  const names = entries.flatMap(([name, {weight}]) =>
    Array(Math.ceil((operationCount * weight) / totalWeight)).fill(name),
  );
  const randomFields = fc.noBias(
    fc.record({sortKey: fc.nat(), memberChoice: fc.nat(), choice: fc.nat()}),
  );
  return fc
    .sample(randomFields, {seed, numRuns: names.length})
    .map((fields, index) => ({...fields, name: names[index]}))
    .sort((first, second) => first.sortKey - second.sortKey);
};
