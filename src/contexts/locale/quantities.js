import { DAY, HOUR, MINUTE, MM_PER_UNIT } from '../../redux/photography';

const SHORTEST_DECIMAL_SEC = 0.3;
// A deep ND stack can ask for more years than a line has room for digits.
const LONGEST_SHOWN_DAYS = 10000;

const roundTo = (value, digits) => Number(value.toFixed(digits));

function split(seconds) {
  return {
    d: Math.floor(seconds / DAY),
    h: Math.floor((seconds % DAY) / HOUR),
    min: Math.floor((seconds % HOUR) / MINUTE),
    s: seconds % MINUTE,
  };
}

const digitsFor = seconds => (seconds < 1 ? 2 : seconds < MINUTE ? 1 : 0);

/** Whole seconds as m:ss or h:mm:ss. Hours run past 24. */
export function counter(seconds) {
  const { d, h, min, s } = split(seconds);
  const pad = value => String(value).padStart(2, '0');
  return d || h ? `${d * 24 + h}:${pad(min)}:${pad(s)}` : `${min}:${pad(s)}`;
}

export function quantityFormats(language, t) {
  const formatters = new Map();

  function number(value, most = 1, least = 0) {
    const key = `${most}/${least}`;
    if (!formatters.has(key)) {
      const options = { maximumFractionDigits: most, minimumFractionDigits: least };
      formatters.set(key, new Intl.NumberFormat(language, options));
    }
    return formatters.get(key).format(value);
  }

  // A keypress formats dozens of quantities, so each unit's pattern is looked up only once.
  const patterns = new Map();

  function withUnit(unit, value) {
    if (!patterns.has(unit)) patterns.set(unit, t(`unit.${unit}`, { value: '#' }).split('#'));
    return patterns.get(unit).join(value);
  }

  const joiner = t('unit.joiner');

  function secondsFigure(value, digits = digitsFor(value)) {
    if (value >= SHORTEST_DECIMAL_SEC && value !== 1 / 2 && value !== 1 / 3) {
      return number(value, digits);
    }
    const denominator = 1 / value;
    return denominator < 100 ? `1/${number(denominator, 1)}` : `1/${Math.round(denominator)}`;
  }

  function seconds(value, digits) {
    if (value > LONGEST_SHOWN_DAYS * DAY) return withUnit('d', `> ${number(LONGEST_SHOWN_DAYS)}`);
    return withUnit('s', value ? secondsFigure(value, digits) : 0);
  }

  // Rounding comes before splitting, or 3599.99 s would read "59 min 60 s".
  function duration(value, digits = digitsFor(value)) {
    const rounded = roundTo(value, digits);
    if (rounded < MINUTE || value > LONGEST_SHOWN_DAYS * DAY) return seconds(value, digits);
    return Object.entries(split(rounded))
      .filter(([, amount]) => amount > 0)
      .map(([unit, amount]) => withUnit(unit, number(amount, digits)))
      .join(joiner);
  }

  /** From a minute up a time is also shown in larger units; below that this is null. */
  function inUnits(value) {
    const text = duration(value);
    return text === seconds(value) ? null : text;
  }

  function signed(value, digits = 1) {
    const rounded = roundTo(value, digits);
    const sign = rounded > 0 ? '+' : rounded < 0 ? '−' : '±';
    return sign + number(Math.abs(rounded), digits);
  }

  return {
    number,
    signed,
    seconds,
    duration,
    /** A time as typed or tabled, with its decimals kept. */
    exactDuration: value =>
      value < 1 && roundTo(value, 3) === value && !Number.isInteger(1 / value)
        ? withUnit('s', number(value, 3))
        : duration(value, 3),
    inUnits,
    bothWays(value, between = ' ') {
      const units = inUnits(value);
      return units ? `${units}${between}(${seconds(value)})` : seconds(value);
    },
    stops(value, digits = 1) {
      const size = Math.abs(roundTo(value, digits));
      // French counts anything under two as singular.
      const isSingular = language === 'fr' ? size < 2 : size === 1;
      return withUnit(isSingular ? 'stop' : 'stops', signed(value, digits));
    },
    unit: unit => withUnit(unit, '').trim(),
    fNumber: value => `f/${number(value)}`,
    diameter: mm => withUnit('mm', number(mm, 3, 3)),
    factor: value => `${number(value, 2)}×`,
    length: (mm, unit = 'mm') => withUnit(unit, number(mm / MM_PER_UNIT[unit], 2)),
  };
}
