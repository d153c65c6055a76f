export const SAMPLE_RATE = 16000;

const FADE_MS = 4;
const PEAK = 0.95;

const repeat = (times, notes) => Array.from({ length: times }, () => notes).flat();
const rest = ms => [0, ms];

const TRILL = repeat(6, [
  [3136, 70],
  [2349, 70],
]);

/**
 * Notes as [hertz, milliseconds], pitched where a phone's speaker is loudest and wind is not.
 * Each differs in rhythm as well as pitch. The names are also Android resource names.
 */
export const TONES = {
  lead_in: [[1319, 60]],
  open: [[2637, 400]],
  warning: repeat(2, [[1568, 220], rest(140)]),
  last_seconds: [[1976, 60]],
  close: TRILL,
  alarm: repeat(4, [...TRILL, rest(360)]),
};

export const toneOf = cue => cue.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

const samplesIn = ms => Math.round((ms * SAMPLE_RATE) / 1000);

function noteSamples([hertz, ms]) {
  const length = samplesIn(ms);
  return Array.from({ length }, (_, at) => {
    const fade = Math.min(1, Math.min(at, length - 1 - at) / samplesIn(FADE_MS));
    return PEAK * fade * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);
  });
}

/** Mono samples between -1 and 1. */
export const synthesize = tone => Float32Array.from(TONES[tone].flatMap(noteSamples));
