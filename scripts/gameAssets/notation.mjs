import sumBy from 'lodash/sumBy.js';

const SEMITONES_BY_LETTER = {C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11};
const SEMITONES_BY_ACCIDENTAL = {'': 0, '#': 1, b: -1};
const REST = 'R';
const TIE = '~';

export const parseMidiNumber = pitch => {
  const match = /^([A-G])([#b]?)(\d)$/.exec(pitch);
  if (!match) {
    throw new Error(`pitch must look like C4, F#5 or Bb3, received ${pitch}`);
  }
  const [, letter, accidental, octave] = match;
  return (
    12 * (Number(octave) + 1) +
    SEMITONES_BY_LETTER[letter] +
    SEMITONES_BY_ACCIDENTAL[accidental]
  );
};

const parseBar = bar =>
  bar
    .trim()
    .split(' ')
    .map(token => {
      const [pitch, beatCount = 1] = token.split(':');
      return {pitch, beatCount: Number(beatCount)};
    });

/**
 * Returns `{midiNumber, startSec, durationSec}` items. `notes` holds bars separated by `|`, and a bar holds
 * `pitch[:beats]` tokens. Every bar but the first and last must be full, which catches a mistyped rhythm.
 */
export const parseMelody = ({title, notes, beatsPerBar, beatsPerMinute}) => {
  const bars = notes.split('|').map(parseBar);
  bars.slice(1, -1).forEach((bar, index) => {
    const beatCount = sumBy(bar, 'beatCount');
    if (beatCount !== beatsPerBar) {
      throw new Error(
        `Bar ${index + 2} of ${title} must have ${beatsPerBar} beats, received ${beatCount}`,
      );
    }
  });

  const timedNotes = [];
  let startSec = 0;
  for (const {pitch, beatCount} of bars.flat()) {
    const durationSec = (beatCount * 60) / beatsPerMinute;
    if (pitch === TIE) {
      timedNotes.at(-1).durationSec += durationSec;
    } else if (pitch !== REST) {
      timedNotes.push({
        midiNumber: parseMidiNumber(pitch),
        startSec,
        durationSec,
      });
    }
    startSec += durationSec;
  }
  return timedNotes;
};
