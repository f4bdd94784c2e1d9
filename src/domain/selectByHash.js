/** Selects the same item of `items` for the same `id` on every phone. */
export const selectByHash = (items, id) =>
  items[
    [...id].reduce(
      (hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521,
      0,
    ) % items.length
  ];
