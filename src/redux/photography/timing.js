import { MAX_CORRECTED_SEC, MIN_TIMED_SEC } from './limits.js';
import { curveTime, readingFor, stopsBetween } from './reciprocity.js';

export const LEAD_INS_SEC = [0, 3, 5, 10];

export const isTimed = ({ correctedSec }) => correctedSec >= MIN_TIMED_SEC;

// Further from the start than the lead-in was long, the clock has been set back mid-exposure.
export const isInLeadIn = ({ state, startedAt, leadInSec }, now) =>
  state === 'running' && now < startedAt && now >= startedAt - leadInSec * 1000;

/** True once the time has run out and until the real closing time is logged. */
export const ranOut = ({ state, endAt, endedAt, correctedSec }) =>
  state === 'finished' && endedAt === endAt && isTimed({ correctedSec });

/** The planned time with whatever was added while it ran. */
export const targetSec = ({ startedAt, endAt }) => (endAt - startedAt) / 1000;

export const actualSec = ({ startedAt, endedAt }) => (endedAt - startedAt) / 1000;

/** Whole seconds that change together and reach zero at `endAt`, whatever its fraction. */
export function countersAt(exposure, now) {
  const totalSec = Math.round(targetSec(exposure));
  const leftSec = Math.max(0, Math.ceil((exposure.endAt - now) / 1000));
  const isClockSetBack = now < exposure.startedAt && !isInLeadIn(exposure, now);
  const remainingSec = isClockSetBack ? leftSec : Math.min(totalSec, leftSec);
  return { elapsedSec: Math.max(0, totalSec - remainingSec), remainingSec };
}

const withinCap = (exposure, extraSec) =>
  Math.max(0, Math.min(extraSec, MAX_CORRECTED_SEC - targetSec(exposure)));

/** Seconds to add for more light. A third of a stop goes through the film's curve too. */
export const EXTENSIONS = {
  thirdStop: exposure => {
    const { film } = exposure;
    const seconds = targetSec(exposure);
    return withinCap(exposure, curveTime(film, readingFor(film, seconds) * 2 ** (1 / 3)) - seconds);
  },
  minute: exposure => withinCap(exposure, 60),
};

/** How far off the film is after `openSec`, in stops of the light that it records. */
export const errorStops = (exposure, openSec) =>
  stopsBetween(readingFor(exposure.film, targetSec(exposure)), readingFor(exposure.film, openSec));
