export const TIME_UNIT_KEYS = ['h', 'min', 's'];
const FRACTION_KEYS = ['⅓', '½', '⅔'];

export function keyRows(keys, decimalMark) {
  const [top, middle, bottom] = keys === 'duration' ? TIME_UNIT_KEYS : FRACTION_KEYS;
  return [
    ['1', '2', '3', '/', top, 'erase'],
    ['4', '5', '6', decimalMark, middle, 'clear'],
    ['7', '8', '9', '0', bottom, 'done'],
  ];
}

const LAST_PIECE = /\s*(?:min|\S)?\s*$/;
const LAST_UNIT = /\s*(?:h|min|s)?\s*$/;

export function afterKey(text, key, { isFresh }) {
  if (key === 'clear') return '';
  if (key === 'erase') return text.replace(LAST_PIECE, '');
  if (TIME_UNIT_KEYS.includes(key)) return text && `${text.replace(LAST_UNIT, '')} ${key}`;
  const before = isFresh ? '' : text;
  if (key === '/' && !before) return '1/';
  return /[a-z]$/.test(before) ? `${before} ${key}` : before + key;
}
