import {buildFlagPack} from './gameAssets/flags.mjs';
import {buildLogoPack} from './gameAssets/logos.mjs';
import {writePack} from './gameAssets/pack.mjs';
import {buildPlacePack} from './gameAssets/places.mjs';
import {buildSongPack} from './gameAssets/songs.mjs';

const PACK_BUILDERS = {
  flag: buildFlagPack,
  logo: buildLogoPack,
  place: buildPlacePack,
  song: buildSongPack,
};

const knownTemplates = Object.keys(PACK_BUILDERS);
const templates =
  process.argv.length > 2 ? process.argv.slice(2) : knownTemplates;

for (const template of templates) {
  if (!knownTemplates.includes(template)) {
    throw new Error(
      `template must be one of ${knownTemplates.join(', ')}, received ${template}`,
    );
  }
  await writePack(template, await PACK_BUILDERS[template]());
}
