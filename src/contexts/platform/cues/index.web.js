import { CUES } from '../../../redux/records/vocabulary';
import { SAMPLE_RATE, synthesize, toneOf } from './tones';
import { VIBRATIONS } from './vibrations';

const GESTURES = ['pointerup', 'keydown'];

let audio = null;

function createAudio() {
  // Safari otherwise obeys the silent switch.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  const context = new AudioContext({ latencyHint: 'interactive' });
  const buffers = new Map();
  for (const cue of CUES) {
    const samples = synthesize(toneOf(cue));
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(samples, 0);
    buffers.set(cue, buffer);
  }
  return { context, buffers };
}

// A page may start audio only from a gesture, and Safari suspends it again after an interruption.
function unlock() {
  audio ??= createAudio();
  if (audio.context.state !== 'running') audio.context.resume();
}

export const cues = {
  playsInBackground: true,

  prepare() {
    for (const gesture of GESTURES) window.addEventListener(gesture, unlock, { capture: true });
  },

  async sound(cue) {
    // A suspended context would hold the sound back and play it at the next gesture.
    if (audio?.context.state !== 'running') return false;
    const source = audio.context.createBufferSource();
    source.buffer = audio.buffers.get(cue);
    source.connect(audio.context.destination);
    source.start();
    return true;
  },

  vibrate(cue) {
    // Before the first gesture, the browser refuses and logs an error.
    if (audio) navigator.vibrate?.(VIBRATIONS[cue]);
  },
};
