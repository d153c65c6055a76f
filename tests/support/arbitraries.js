import fc from 'fast-check';

const ratio = (min, max) => fc.double({ min, max, noNaN: true });

/** Tables that keep the rules: both columns rise, and no row is shortened. */
export const soundTables = fc
  .tuple(
    ratio(0.01, 10),
    fc.array(fc.tuple(ratio(1.05, 3), ratio(1, 1.5)), { minLength: 2, maxLength: 10 }),
  )
  .map(([start, steps]) => {
    let row = { metered: start, corrected: start };
    return steps.map(([longer, failure]) => {
      row = { metered: row.metered * longer, corrected: row.corrected * longer * failure };
      return row;
    });
  });
