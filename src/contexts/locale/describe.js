import { basisOf } from '../../redux/films/basis';
import { coveredUpTo, uncorrectedUpTo } from '../../redux/photography';

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

function detailText({ format }, name, value) {
  if (typeof value !== 'number') return value;
  return name.endsWith('Sec') ? format.exactDuration(value) : format.number(value, 3);
}

/** Words for a reader's {error, ...details}; `cause` is the fault of a cell within a table. */
export function describeFault(locale, { error, scope = 'input', cause, ...details }) {
  const replace = Object.fromEntries(
    Object.entries(details).map(([name, value]) => [name, detailText(locale, name, value)]),
  );
  const text = locale.t(`${scope}.${error}`, { replace });
  return cause ? `${text} ${describeFault(locale, cause)}` : text;
}

export const describeFilm = ({ t, format }, film) =>
  joinFacts(film.iso && `ISO ${format.number(film.iso, 2)}`, t(`film.type.${film.type}`));

export function describeRange({ t, format }, film) {
  if (film.model === 'none' && film.thresholdSec === null) return null;
  const limitSec = coveredUpTo(film);
  return Number.isFinite(limitSec)
    ? t('film.rangeUpTo', { time: format.duration(limitSec) })
    : t('film.rangeOpen');
}

export const describeBasis = (locale, film) =>
  joinFacts(locale.t(`film.basis.${basisOf(film)}`), describeRange(locale, film));

export const describeLens = ({ t, format }, lens) =>
  joinFacts(lens.name, format.length(lens.focalMm), lens.isPinhole && t('lens.pinhole'));

export const describeFrame = ({ t }, { bracket, frameIndex }) =>
  t('bracket.frameOf', { frame: frameIndex + 1, frames: bracket.count });

export const describeSetup = (locale, { planItem, camera, lens }) =>
  joinFacts(
    planItem && locale.t('plan.linked', { title: planItem.title }),
    camera?.name,
    lens && describeLens(locale, lens),
  );

export const describeShot = (locale, shot) =>
  joinFacts(
    shot.bracket && describeFrame(locale, shot),
    shot.film.name,
    locale.format.duration(shot.correctedSec),
  );

export function describeCurve({ t, format }, film) {
  return t(`curve.${film.model === 'power' && film.smooth ? 'smooth' : film.model}`, {
    exponent: format.number(film.exponent ?? 1, 3),
    threshold: format.exactDuration(uncorrectedUpTo(film)),
    rows: film.lut.length,
  });
}
