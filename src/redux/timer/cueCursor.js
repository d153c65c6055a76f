import { cuesOf } from './moments';

// A late tick would mislead, while a late call to close still limits the damage.
const LATEST_CUE_MS = 500;
const LATEST_CLOSE_MS = 60000;

const isFresh = ({ name, at }, now) =>
  now - at <= (name === 'close' ? LATEST_CLOSE_MS : LATEST_CUE_MS);

const isSameRun = (a, b) => a.id === b?.id && a.startedAt === b.startedAt;

/** Follows an exposure along the wall clock, and gives each of its cues at most once. */
export function createCueCursor() {
  let followed = null;
  let position = 0;
  let furthest = 0;

  /** Moves to `now`, and returns the last cue passed on the way unless it is too late. */
  return function advance(exposure, now) {
    if (!isSameRun(exposure, followed)) position = furthest = now - LATEST_CUE_MS;
    // When the clock is set back the end is approached anew, but the shutter is already open.
    const isAhead = ({ at }) => at > (at <= exposure.startedAt ? furthest : position);
    const cue = cuesOf(exposure)
      .filter(each => isAhead(each) && each.at <= now)
      .pop();
    followed = exposure;
    position = now;
    furthest = Math.max(furthest, now);
    return cue && isFresh(cue, now) ? cue : null;
  };
}
