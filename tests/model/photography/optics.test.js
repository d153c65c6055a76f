import {
  angleOfViewDeg,
  calculateExposure,
  equivalentFocalMm,
  FORMATS,
  nearestMarkedAperture,
  nearestMarkedSpeed,
  nudgeByThird,
  optimalDiameterMm,
  pinholeTime,
  sunny16Reading,
} from '../../../src/redux/photography';

test('filters add their stops and bellows multiply', () => {
  const filters = [{ stops: 3 }, { stops: 1 }];
  const bellows = { focalMm: 150, extensionMm: 75 };
  expect(calculateExposure({ meteredSec: 2, filters, bellows })).toEqual({
    ndStops: 4,
    adjustedSec: 72,
  });
});

test('a 50 mm pinhole on 6×6', () => {
  expect(optimalDiameterMm(50)).toBeCloseTo(0.3151, 4);
  expect(nearestMarkedAperture(50 / optimalDiameterMm(50))).toBe(160);
  expect(angleOfViewDeg(50, FORMATS['6×6'])).toBeCloseTo(76.76, 2);
  expect(equivalentFocalMm(50, FORMATS['6×6'])).toBeCloseTo(27.32, 2);
  expect(equivalentFocalMm(50, FORMATS['35mm'])).toBeCloseTo(50, 1);
});

test('an f-number past the scale has no mark', () => {
  expect(nearestMarkedAperture(3000)).toBeNull();
});

test('a faster film shortens a converted reading', () => {
  const meter = { seconds: 1 / 125, fNumber: 16, iso: 100 };
  expect(pinholeTime(meter, { fNumber: 160, filmIso: 400 })).toBeCloseTo(0.2);
});

test.each([
  ['sun', 1],
  ['hazy', 2],
  ['overcast', 4],
  ['heavyOvercast', 8],
  ['shade', 16],
  ['dusk', 64],
])('Sunny-16 at f/160 on ISO 100: %s is %d s', (light, seconds) => {
  expect(pinholeTime(sunny16Reading(light, 100), { fNumber: 160, filmIso: 100 })).toBeCloseTo(
    seconds,
  );
});

test.each([
  [0.8, 1],
  [0.3, 1 / 4],
  [1 / 100, 1 / 125],
])('the nearest marked speed to %d s is %d s', (seconds, mark) => {
  expect(nearestMarkedSpeed(seconds)).toBe(mark);
});

test.each([
  [30, 1, 40],
  [50, 1, 60],
  [1 / 125, -1, 1 / 160],
  [1 / 4, 1, 0.3],
  [45, 1, 56.7],
  [1 / 8000, -1, 1 / 8000],
  [86400, 1, 86400],
])('%d s nudged by %d third is %d s', (seconds, direction, expected) => {
  expect(nudgeByThird(seconds, direction)).toBe(expected);
});
