export const MIN_ROWS = 2;
export const MAX_ROWS = 200;

const faultOf = ({ metered, corrected }, previous) => {
  if (previous && metered === previous.metered) {
    return { column: 'metered', error: 'duplicateReading', meteredSec: metered };
  }
  const cell = { column: 'corrected', meteredSec: metered, correctedSec: corrected };
  if (corrected < metered) {
    return { ...cell, error: 'correctedShorter' };
  }
  if (previous && corrected <= previous.corrected) {
    return {
      ...cell,
      error: 'correctedNotRising',
      previousMeteredSec: previous.metered,
      previousCorrectedSec: previous.corrected,
    };
  }
  return null;
};

// Rows are judged in order of metered time, at most one fault each; `index` points into `rows`.
export const tableFaults = rows =>
  rows
    .map(({ metered, corrected }, index) => ({ metered, corrected, index }))
    .sort((a, b) => a.metered - b.metered || a.index - b.index)
    .flatMap((row, position, sorted) => {
      const fault = faultOf(row, sorted[position - 1]);
      return fault ? [{ index: row.index, ...fault }] : [];
    });
