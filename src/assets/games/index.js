/** Each loader returns a pack's files by asset id, and runs on first use. */
const SOURCE_LOADERS = {
  flag: () => require('./flag'),
  logo: () => require('./logo'),
  place: () => require('./place'),
  song: () => require('./song'),
};

/**
 * Returns `{kind: 'image' | 'audio', source}` for an id of the form `<template>-<hash>`, or undefined when this
 * version of the app does not ship it.
 */
export const getGameAsset = assetId => {
  const template = assetId?.split('-')[0];
  const source = SOURCE_LOADERS[template]?.()[assetId];
  return source && {kind: template === 'song' ? 'audio' : 'image', source};
};
