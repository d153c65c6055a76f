import * as v from 'valibot';
import {
  BRACKET_COUNTS,
  LEAD_INS_SEC,
  LIGHT_STOPS,
  MAX_EXPONENT,
  MAX_FILTER_STOPS,
  MAX_FILTERS,
  MAX_ROWS,
  MIN_EXPONENT,
  MIN_ROWS,
  MM_PER_UNIT,
  ND_UNITS,
  tableFaults,
} from '../photography';
import {
  CUES,
  FILM_TYPES,
  LANGUAGES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  THEMES,
} from './vocabulary';

const LAST_DATE_MS = 8.64e15;

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
const link = v.nullable(id);
const label = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));
const name = v.pipe(label, v.nonEmpty());
const note = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));
const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const nonNegative = between(0, Number.MAX_VALUE);
const positive = between(Number.MIN_VALUE, Number.MAX_VALUE);
const instant = between(0, LAST_DATE_MS);
const rowsOf = cell =>
  v.pipe(v.array(v.object({ metered: cell, corrected: cell })), v.maxLength(MAX_ROWS));

const record = { id, updatedAt: instant };

const curve = {
  model: v.picklist(['power', 'lut', 'none']),
  thresholdSec: v.nullable(positive),
  exponent: v.nullable(between(MIN_EXPONENT, MAX_EXPONENT)),
  smooth: v.optional(v.boolean()),
  lut: rowsOf(positive),
  dataUpToSec: v.nullable(positive),
};

const rises = rows => rows.every((row, at) => at === 0 || row.metered > rows[at - 1].metered);

const hasItsCurve = v.check(({ model, exponent, lut }) => {
  if (model === 'lut') return lut.length >= MIN_ROWS && rises(lut) && !tableFaults(lut).length;
  return model === 'none' || exponent !== null;
}, 'The curve is incomplete or does not rise');

const film = { name, maker: label, iso: v.nullable(positive), type: v.picklist(FILM_TYPES) };

// The unused model's entries: numbers where they could be read, else the text as typed.
const spareEntry = v.union([nonNegative, label]);

export const customFilmSchema = v.pipe(
  v.object({
    ...record,
    ...film,
    ...curve,
    builtIn: v.literal(false),
    notes: note,
    advice: v.nullable(v.object({ pullPct: v.nullable(between(0, 100)), colorNote: note })),
    spare: v.object({
      power: v.optional(
        v.object({ exponent: spareEntry, threshold: spareEntry, smooth: v.nullable(v.boolean()) }),
      ),
      lut: v.optional(v.object({ rows: rowsOf(spareEntry), threshold: spareEntry })),
    }),
  }),
  hasItsCurve,
);

export const filmSnapshotSchema = v.pipe(
  v.object({
    ...film,
    ...curve,
    notRecommendedBeyondSec: v.optional(positive),
    estimate: v.optional(v.object({ makerVouchesToSec: v.nullable(positive) })),
  }),
  hasItsCurve,
);

export const cameraSchema = v.object({ ...record, name, formats: label });

const lens = {
  name: label,
  focalMm: positive,
  maxBellowsMm: v.nullable(positive),
  isPinhole: v.boolean(),
  pinholeDiaMm: v.nullable(positive),
};

export const lensSchema = v.object({ ...record, ...lens, cameraId: link });

export const planItemSchema = v.object({
  ...record,
  title: name,
  note,
  filmId: link,
  sortIndex: v.pipe(v.number(), v.finite()),
  createdAt: instant,
});

/** All that decides an exposure, before it is started. */
const shot = {
  source: v.picklist(['calc', 'pinhole_meter', 'sunny16', 'compare']),
  planItemId: link,
  filmId: id,
  film: filmSnapshotSchema,
  cameraId: link,
  camera: v.nullable(v.object({ name, formats: label })),
  lensId: link,
  lens: v.nullable(v.object(lens)),
  meteredSec: positive,
  filters: v.pipe(
    v.array(v.object({ stops: between(0, MAX_FILTER_STOPS) })),
    v.maxLength(MAX_FILTERS),
  ),
  ndStops: nonNegative,
  bellows: v.nullable(v.object({ focalMm: positive, extensionMm: nonNegative })),
  bellowsMm: v.nullable(nonNegative),
  pinhole: v.nullable(
    v.object({
      focalMm: v.nullable(positive),
      diameterMm: v.nullable(positive),
      fNumber: positive,
      filmIso: positive,
      meter: v.object({ seconds: positive, fNumber: positive, iso: positive }),
      light: v.nullable(v.picklist(Object.keys(LIGHT_STOPS))),
    }),
  ),
  bracketId: link,
  bracket: v.nullable(
    v.object({ stepStops: positive, count: v.picklist(BRACKET_COUNTS), baseMeteredSec: positive }),
  ),
  frameIndex: v.pipe(nonNegative, v.integer()),
  adjustedSec: positive,
  correctedSec: positive,
};

const shotSchema = v.object(shot);

const exposureOf = (states, times) =>
  v.object({
    ...record,
    ...shot,
    state: v.picklist(states),
    leadInSec: nonNegative,
    notes: note,
    ...times,
  });

export const endedExposureSchema = exposureOf(['finished', 'stopped'], {
  startedAt: instant,
  endAt: instant,
  endedAt: instant,
});

const openExposureSchema = v.variant('state', [
  exposureOf(['ready'], { startedAt: v.null(), endAt: v.null(), endedAt: v.null() }),
  exposureOf(['running'], { startedAt: instant, endAt: instant, endedAt: v.null() }),
]);

export const exposureSchema = v.variant('state', [endedExposureSchema, openExposureSchema]);

/** A bracket's first unshot frame as it is stored, under the bracket's id. */
export const queuedFrameSchema = v.object({ ...record, frame: shotSchema });

export const settingsSchema = v.object({
  updatedAt: instant,
  language: v.picklist(['system', ...LANGUAGES]),
  activeCameraId: link,
  activeLensId: link,
  recentFilmIds: v.pipe(v.array(id), v.maxLength(20)),
  theme: v.picklist(THEMES),
  redMode: v.boolean(),
  lengthUnit: v.picklist(Object.keys(MM_PER_UNIT)),
  ndUnit: v.picklist(Object.keys(ND_UNITS)),
  leadInSec: v.picklist(LEAD_INS_SEC),
  sound: v.boolean(),
  vibration: v.boolean(),
  cues: v.object(Object.fromEntries(CUES.map(cue => [cue, v.boolean()]))),
});

export const storedSettingSchema = v.variant(
  'id',
  Object.entries(settingsSchema.entries).map(([setting, value]) =>
    v.object({ ...record, id: v.literal(setting), value }),
  ),
);
