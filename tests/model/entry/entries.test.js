import { readFilter, readMetered } from '../../../src/redux/entry/fields';
import { readBellows } from '../../../src/redux/entry/reading';

const outcome = ({ value, fault }) => fault?.error ?? (value && Number(value.toFixed(3)));

test.each([
  ['1/8000', 0],
  ['24 h', 86400],
  ['1/9000', 'timeOutOfRange'],
  ['24 h 1 min', 'timeOutOfRange'],
  ['', null],
])('metered time %j', (text, expected) => {
  expect(outcome(readMetered(text, 'en'))).toBe(expected);
});

test.each([
  ['0', 'stops', 0],
  ['1⅔', 'stops', 1.667],
  ['1,500', 'stops', 1.5],
  ['31', 'stops', 'outOfRange'],
  ['1,000', 'factor', 9.966],
  ['1', 'factor', 0],
  ['0.5', 'factor', 'outOfRange'],
  ['0,9', 'density', 3],
  ['9', 'density', 30],
  ['-1', 'density', 'negative'],
])('filter %s as %s', (text, unit, expected) => {
  expect(outcome(readFilter({ text, unit }, 'en'))).toBe(expected);
});

describe('bellows', () => {
  const read = (focalText, measured, lengthText, options) =>
    readBellows({ focalText, measured, lengthText }, { language: 'en', unit: 'mm', ...options });

  test('the draw is the focal length plus the extension', () => {
    expect(read('150', 'draw', '225').value).toEqual(read('150', 'extension', '75').value);
    expect(read('150', 'draw', '150').value.extensionMm).toBe(0);
  });

  test('inches apply to the bellows and not to the focal length', () => {
    expect(read('127', 'draw', '10', { unit: 'in' }).value).toEqual({
      focalMm: 127,
      extensionMm: 127,
    });
  });

  test('a draw at infinity is no fault in inches either', () => {
    expect(read('152.4', 'draw', '6', { unit: 'in' }).value.extensionMm).toBe(0);
  });

  test('a length needs a focal length, and a draw cannot be shorter than it', () => {
    expect(read('', 'extension', '75').focal.fault.error).toBe('empty');
    expect(read('150', 'draw', '75').length.fault.error).toBe('drawTooShort');
  });

  test('a pinhole has no factor', () => {
    expect(read('150', 'extension', '75', { lens: { isPinhole: true } }).value).toBeNull();
  });
});
