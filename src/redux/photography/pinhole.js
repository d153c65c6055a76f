const GREEN_LIGHT_MM = 0.00055;
const RAYLEIGH_CONSTANT = 1.9;
const FULL_FRAME_DIAGONAL_MM = 43.27;

/** Image areas, which are smaller than the nominal sizes. */
export const FORMATS = {
  '35mm': { widthMm: 36, heightMm: 24 },
  '6×4.5': { widthMm: 56, heightMm: 41.5 },
  '6×6': { widthMm: 56, heightMm: 56 },
  '6×7': { widthMm: 69, heightMm: 56 },
  '6×9': { widthMm: 84, heightMm: 56 },
  '4×5″': { widthMm: 120, heightMm: 96 },
  '5×7″': { widthMm: 170, heightMm: 120 },
  '8×10″': { widthMm: 245, heightMm: 194 },
};

export const LIGHT_STOPS = { sun: 0, hazy: 1, overcast: 2, heavyOvercast: 3, shade: 4, dusk: 6 };

// Lord Rayleigh's formula.
export const optimalDiameterMm = focalMm => RAYLEIGH_CONSTANT * Math.sqrt(focalMm * GREEN_LIGHT_MM);

const diagonalMm = ({ widthMm, heightMm }) => Math.hypot(widthMm, heightMm);

export const angleOfViewDeg = (focalMm, format) =>
  (2 * Math.atan(diagonalMm(format) / (2 * focalMm)) * 180) / Math.PI;

export const equivalentFocalMm = (focalMm, format) =>
  (focalMm * FULL_FRAME_DIAGONAL_MM) / diagonalMm(format);

export const pinholeTime = (meter, { fNumber, filmIso }) =>
  meter.seconds * (fNumber / meter.fNumber) ** 2 * (meter.iso / filmIso);

/** Sunny-16 as the reading that a meter would give. */
export const sunny16Reading = (light, iso) => ({
  seconds: 2 ** LIGHT_STOPS[light] / iso,
  fNumber: 16,
  iso,
});
