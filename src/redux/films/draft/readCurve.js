import { BLANK, fault, hasFault, numberReader, readDuration } from '../../entry/fields';
import {
  DEFAULT_THRESHOLD_SEC,
  exponentThrough,
  MAX_EXPONENT,
  MIN_EXPONENT,
  MIN_ROWS,
  uncorrectedUpTo,
} from '../../photography';
import { readRows } from './rows';

// Each reader returns its entries and a `curve`, which is null while an entry is at fault.

const NO_CURVE = { model: 'none', thresholdSec: null, exponent: null, lut: [] };

const readPlainExponent = numberReader(MIN_EXPONENT, MAX_EXPONENT);
const readClassicExponent = numberReader(1 / MAX_EXPONENT, 1 / MIN_EXPONENT);

// Schwarzschild wrote the law the other way round, with an exponent under 1.
function readExponent(text, language) {
  const plain = readPlainExponent(text, language);
  const classic = plain.fault && readClassicExponent(text, language).value;
  return classic ? fault('classicExponent', { inverse: Number((1 / classic).toFixed(3)) }) : plain;
}

export function readPower(power, language) {
  const exponent = readExponent(power.exponent, language);
  const threshold = readDuration(power.threshold, language);
  const thresholdSec = threshold.value ?? DEFAULT_THRESHOLD_SEC;
  const mustChoose = exponent.value && thresholdSec > DEFAULT_THRESHOLD_SEC;
  const form = mustChoose && power.smooth === null ? fault('chooseForm') : BLANK;
  const entries = { exponent, threshold, form };
  const isSmooth = power.smooth && thresholdSec !== DEFAULT_THRESHOLD_SEC;
  const curve = exponent.value
    ? { ...NO_CURVE, model: 'power', thresholdSec, exponent: exponent.value }
    : { ...NO_CURVE, thresholdSec: threshold.value };
  return {
    entries,
    thresholdSec,
    curve: hasFault(entries) ? null : { ...curve, ...(isSmooth && { smooth: true }) },
  };
}

function exponentOf(pair, { thresholdSec, smooth }) {
  const pivotSec = smooth ? thresholdSec : DEFAULT_THRESHOLD_SEC;
  const minSec = Math.max(thresholdSec, pivotSec);
  if (pair.metered <= minSec) return fault('readingTooShort', { minSec });
  const exponent = Number(exponentThrough(pair, pivotSec).toFixed(3));
  return exponent < MIN_EXPONENT || exponent > MAX_EXPONENT
    ? fault('noSuchExponent', { exponent, min: MIN_EXPONENT, max: MAX_EXPONENT })
    : { value: exponent };
}

export function readOneResult(texts, law, language) {
  const metered = readDuration(texts.metered, language);
  const corrected = readDuration(texts.corrected, language);
  const pair = { metered: metered.value, corrected: corrected.value };
  return {
    entries: { metered, corrected },
    exponent: pair.metered && pair.corrected ? exponentOf(pair, law) : BLANK,
  };
}

function readTableThreshold(text, firstRow, language) {
  const entry = readDuration(text, language);
  return entry.value >= firstRow.metered
    ? fault('thresholdTooHigh', { firstSec: firstRow.metered })
    : entry;
}

function tableCurve(lut, typedThresholdSec) {
  const curve = { ...NO_CURVE, model: 'lut', lut, thresholdSec: typedThresholdSec };
  return { ...curve, thresholdSec: uncorrectedUpTo(curve) };
}

export function readTable(table, language) {
  const { cells, isEmpty, isFaulty, lut } = readRows(table.rows, language);
  const needsThreshold = Boolean(lut) && lut[0].corrected > lut[0].metered;
  const isShort = !lut && !isEmpty && !isFaulty;
  const entries = {
    rows: isShort ? fault('tooFewRows', { min: MIN_ROWS, scope: 'table' }) : BLANK,
    threshold: needsThreshold ? readTableThreshold(table.threshold, lut[0], language) : BLANK,
  };
  const isSound = !isFaulty && !hasFault(entries);
  const curve = lut ? tableCurve(lut, entries.threshold.value) : NO_CURVE;
  return { entries, cells, lut, needsThreshold, curve: isSound ? curve : null };
}
