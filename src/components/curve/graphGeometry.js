import { scaleLog } from 'd3-scale';
import { line } from 'd3-shape';
import {
  coveredUpTo,
  curveTime,
  DAY,
  HOUR,
  MAX_CORRECTED_SEC,
  MINUTE,
  uncorrectedUpTo,
} from '../../redux/photography';

const INSET = { left: 54, right: 12, top: 8, bottom: 22 };
const TICK_ROOM = { x: 36, y: 20 };
const TICKS_SEC = [1e-3, 0.01, 0.1, 1, 10, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, DAY, 7 * DAY];
const POINT_RADIUS = 3;
const JUST_ABOVE = 1 + 1e-9;

const toPath = line().digits(1);

function readingRange(curve, triedSec) {
  const readings = [1, HOUR, ...(triedSec ? [triedSec] : [])];
  if (curve?.model === 'lut') readings.push(uncorrectedUpTo(curve), curve.lut.at(-1).metered * 2);
  return [Math.min(...readings) / 2, Math.max(...readings) * 1.2];
}

function ticksOf(scale, room) {
  const [low, high] = scale.domain();
  return TICKS_SEC.filter(seconds => seconds >= low && seconds <= high).reduce((kept, seconds) => {
    const at = scale(seconds);
    return kept.length && Math.abs(at - kept.at(-1).at) < room ? kept : [...kept, { seconds, at }];
  }, []);
}

// On log-log axes a curve is straight between its corners, so those are all that need drawing.
function cornersOf(curve) {
  const steps = [uncorrectedUpTo(curve), curve.estimate?.makerVouchesToSec, 1].filter(Boolean);
  return [
    ...steps.flatMap(seconds => [seconds, seconds * JUST_ABOVE]),
    ...curve.lut.map(row => row.metered),
  ].sort((a, b) => a - b);
}

/** Paths and ticks in pixels. `curve` is null while the editor has no sound one to show. */
export function graphGeometry({ curve, overlay, triedSec, width, height }) {
  const [low, high] = readingRange(curve, triedSec);
  const reach = [curve, overlay].filter(Boolean).map(each => curveTime(each, high));
  const top = Math.max(high, Math.min(2 * MAX_CORRECTED_SEC, Math.max(...reach)));
  const x = scaleLog([low, high], [INSET.left, width - INSET.right]);
  const y = scaleLog([low, top], [height - INSET.bottom, INSET.top]);
  const pointAt = (metered, corrected) => [x(metered), y(Math.min(corrected, top * 1e9))];

  function pathOf(each, from, to) {
    if (from >= to) return '';
    const readings = [from, ...cornersOf(each).filter(at => at > from && at < to), to];
    return toPath(readings.map(seconds => pointAt(seconds, curveTime(each, seconds))));
  }

  function dotAt({ metered, corrected }) {
    const [left, middle] = pointAt(metered, corrected).map(pixel => pixel.toFixed(1));
    const half = `a${POINT_RADIUS} ${POINT_RADIUS} 0 0 0`;
    return `M${left} ${middle}m-${POINT_RADIUS} 0${half} ${2 * POINT_RADIUS} 0${half} -${2 * POINT_RADIUS} 0`;
  }

  const dataEnd = curve && Math.max(low, Math.min(high, coveredUpTo(curve)));
  return {
    frame: { ...INSET, right: width - INSET.right, bottom: height - INSET.bottom },
    xTicks: ticksOf(x, TICK_ROOM.x),
    yTicks: ticksOf(y, TICK_ROOM.y),
    diagonal: toPath([pointAt(low, low), pointAt(high, high)]),
    known: curve && pathOf(curve, low, dataEnd),
    extrapolated: curve && pathOf(curve, dataEnd, high),
    points: curve?.lut.map(dotAt).join(''),
    overlay: overlay && pathOf(overlay, low, high),
    tried: curve && triedSec && pointAt(triedSec, curveTime(curve, triedSec)),
  };
}
