/** A JSON array with one record on each line. */
export const arrayOfLines = records =>
  records.length ? `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]` : '[]';

/** The parsed value, or undefined if the text is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
