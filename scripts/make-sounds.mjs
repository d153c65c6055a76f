// Writes the cues and the alarm as WAV files. Android wants them in a folder named raw.
import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';
import { SAMPLE_RATE, synthesize, TONES } from '../src/contexts/platform/cues/tones.js';

const FOLDER = new URL('../assets/sounds/raw/', import.meta.url);
const BYTES_PER_SAMPLE = 2;
const PCM = 1;
const MONO = 1;

function littleEndian(value, bytes) {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function chunk(name, parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(body.length, 4), body]);
}

const wav = samples =>
  chunk('RIFF', [
    Buffer.from('WAVE'),
    chunk('fmt ', [
      littleEndian(PCM, 2),
      littleEndian(MONO, 2),
      littleEndian(SAMPLE_RATE, 4),
      littleEndian(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
      littleEndian(BYTES_PER_SAMPLE, 2),
      littleEndian(BYTES_PER_SAMPLE * 8, 2),
    ]),
    chunk(
      'data',
      Array.from(samples, sample => littleEndian(Math.round(sample * 32767), BYTES_PER_SAMPLE)),
    ),
  ]);

mkdirSync(FOLDER, { recursive: true });
for (const tone of Object.keys(TONES)) {
  writeFileSync(new URL(`${tone}.wav`, FOLDER), wav(synthesize(tone)));
}
