import { scaleLog } from 'd3-scale';
import { curveTime, DAY, HOUR, MINUTE, uncorrectedUpTo } from '../../redux/photography';

export const GRAPH_HEIGHT = 220;

const INSET = { left: 54, right: 14, top: 8, bottom: 22 };
const LABEL_ROOM = { x: 36, y: 20 };
const TICKS_SEC = [1e-3, 0.01, 0.1, 1, 10, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, DAY, 7 * DAY];

/** The times that the axes span. The top rests on a tick, so the grid holds still while typing. */
export function graphRange({ curve, overlay, triedSec }) {
  const readings = [1, HOUR, triedSec].filter(Boolean);
  if (curve?.model === 'lut') readings.push(uncorrectedUpTo(curve), curve.lut.at(-1).metered * 2);
  const longest = Math.max(...readings);
  const reach = [curve, overlay].filter(Boolean).map(each => curveTime(each, longest));
  const tallest = Math.max(longest, ...reach);
  return {
    low: Math.min(...readings) / 2,
    high: longest * 1.1,
    top: TICKS_SEC.find(tick => tick >= tallest) ?? Math.max(longest, TICKS_SEC.at(-1)),
  };
}

function ticksOf(scale, room) {
  const [low, high] = scale.domain();
  return TICKS_SEC.filter(seconds => seconds >= low && seconds <= high).reduce((kept, seconds) => {
    const at = scale(seconds);
    return kept.length && Math.abs(at - kept.at(-1).at) < room ? kept : [...kept, { seconds, at }];
  }, []);
}

export function graphScales({ low, high, top }, width) {
  const frame = { ...INSET, right: width - INSET.right, bottom: GRAPH_HEIGHT - INSET.bottom };
  const x = scaleLog([low, high], [frame.left, frame.right]);
  const y = scaleLog([low, top], [frame.bottom, frame.top]);
  return { x, y, frame, xTicks: ticksOf(x, LABEL_ROOM.x), yTicks: ticksOf(y, LABEL_ROOM.y) };
}
