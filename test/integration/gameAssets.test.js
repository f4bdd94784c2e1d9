import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {MPEGDecoder} from 'mpg123-decoder';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import MELODIES from '../../scripts/gameAssets/melodies.json';
import {parseMelody} from '../../scripts/gameAssets/notation.mjs';
import {loadPack} from '../../src/domain/activities/questionPacks';

const GAMES_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../src/assets/games',
);
// The MP3 codec and the recordings' leading silence delay every note.
const ONSET_DELAY_SEC = 0.05;

const decodeClip = async title => {
  const {id} = loadPack('song').entries.find(entry => entry.answer === title);
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const {channelData, sampleRate} = decoder.decode(
    await readFile(path.join(GAMES_DIRECTORY, 'song', `${id}.mp3`)),
  );
  decoder.free();
  return {samples: channelData[0], sampleRate};
};

const getRmsDecibels = samples =>
  10 *
  Math.log10(
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
  );

/** The Fourier magnitude of a clip during a note, at the frequency of `midiNumber`. */
const getMagnitude = (
  {samples, sampleRate},
  {startSec, durationSec},
  midiNumber,
) => {
  const radiansPerSample =
    (2 * Math.PI * 440 * 2 ** ((midiNumber - 69) / 12)) / sampleRate;
  const noteSamples = samples.subarray(
    (ONSET_DELAY_SEC + startSec) * sampleRate,
    (ONSET_DELAY_SEC + startSec + durationSec) * sampleRate,
  );
  const correlateWith = wave =>
    noteSamples.reduce(
      (sum, sample, index) => sum + sample * wave(index * radiansPerSample),
      0,
    );
  return Math.hypot(correlateWith(Math.cos), correlateWith(Math.sin));
};

describe.each(Object.values(MELODIES).flat())('the clip of $title', melody => {
  it('has an RMS level between -22 and -10 dBFS', async () => {
    const decibels = getRmsDecibels((await decodeClip(melody.title)).samples);

    expect(decibels).toBeGreaterThan(-22);
    expect(decibels).toBeLessThan(-10);
  });

  it('sounds each written note louder than the semitones beside it', async () => {
    const clip = await decodeClip(melody.title);

    const mistunedNotes = parseMelody(melody).filter(note => {
      const [below, written, above] = [-1, 0, 1].map(shift =>
        getMagnitude(clip, note, note.midiNumber + shift),
      );
      return written <= Math.max(below, above);
    });

    expect(mistunedNotes).toEqual([]);
  });
});

it.each(['flag', 'logo', 'place'])(
  'ships every %s picture at 4:3',
  async template => {
    const sizes = await Promise.all(
      loadPack(template).entries.map(({id}) =>
        sharp(path.join(GAMES_DIRECTORY, template, `${id}.webp`)).metadata(),
      ),
    );

    expect(new Set(sizes.map(({width, height}) => width / height))).toEqual(
      new Set([4 / 3]),
    );
  },
);
