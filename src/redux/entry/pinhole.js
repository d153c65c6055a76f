import { FORMATS, optimalDiameterMm, pinholeTime, sunny16Reading } from '../photography';
import { BLANK, readDiameter, readFNumber, readFocal, readIso, readMetered } from './fields';

const isComplete = figures => Object.values(figures).every(figure => figure !== null);

function readFormat({ format, width, height }, language) {
  if (format !== 'custom') return { entries: {}, area: FORMATS[format] };
  const entries = { width: readFocal(width, language), height: readFocal(height, language) };
  const area = { widthMm: entries.width.value, heightMm: entries.height.value };
  return { entries, area: isComplete(area) ? area : null };
}

/** A typed diameter or f-number gives the other; with neither, the hole is the optimal one. */
function holeOf(focalMm, { diameter, fNumber }) {
  if (diameter.fault || fNumber.fault) return { diameterMm: null, fNumber: null };
  if (fNumber.value) {
    return { diameterMm: focalMm && focalMm / fNumber.value, fNumber: fNumber.value };
  }
  const diameterMm = diameter.value ?? (focalMm && optimalDiameterMm(focalMm));
  return { diameterMm, fNumber: focalMm && focalMm / diameterMm };
}

function readMeter(form, filmIso, language) {
  if (form.metering === 'sunny16') {
    return { entries: {}, meter: filmIso && sunny16Reading(form.light, filmIso) };
  }
  const entries = {
    meterTime: readMetered(form.meterTime, language),
    meterFNumber: readFNumber(form.meterFNumber, language),
    meterIso: readIso(form.meterIso, language),
  };
  const meter = {
    seconds: entries.meterTime.value,
    fNumber: entries.meterFNumber.value,
    iso: entries.meterIso.value,
  };
  return { entries, meter: isComplete(meter) ? meter : null };
}

export function readPinhole(form, language) {
  const { measured, text } = form.hole;
  const optics = {
    focal: readFocal(form.focal, language),
    diameter: measured === 'diameter' ? readDiameter(text, language) : BLANK,
    fNumber: measured === 'fNumber' ? readFNumber(text, language) : BLANK,
    filmIso: readIso(form.filmIso, language),
  };
  const filmIso = optics.filmIso.value;
  const format = readFormat(form, language);
  const { entries, meter } = readMeter(form, filmIso, language);
  const pinhole = {
    focalMm: optics.focal.value,
    ...holeOf(optics.focal.value, optics),
    filmIso,
    meter,
    light: form.metering === 'sunny16' ? form.light : null,
  };
  return {
    entries: { ...optics, ...format.entries, ...entries },
    area: format.area,
    pinhole,
    meteredSec: meter && filmIso && pinhole.fNumber && pinholeTime(meter, pinhole),
  };
}
