export { parseDuration } from './duration.js';
export { MAX_INPUT_LENGTH } from './entry.js';
export { parseNumber, parseStops } from './number.js';
export { MAX_TABLE_KB, parseTable } from './table/parseTable.js';
export { durationToText, numberToText, tableToText } from './toText.js';
export { utf8Length } from './utf8Length.js';
