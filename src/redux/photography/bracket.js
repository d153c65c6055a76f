export const BRACKET_STEPS = [1 / 3, 1 / 2, 1];
export const BRACKET_COUNTS = [3, 5, 7];

export const frameStops = ({ stepStops, count }, frameIndex) =>
  (frameIndex - (count - 1) / 2) * stepStops;

export const frameMeteredSec = (bracket, frameIndex) =>
  bracket.baseMeteredSec * 2 ** frameStops(bracket, frameIndex);
