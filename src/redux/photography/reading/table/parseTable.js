import { MIN_ROWS, tableFaults } from '../../tableRules.js';
import { parseDuration } from '../duration.js';

export const parseTable = (text, language) => {
  const rows = [];
  const skipped = [];
  for (const [index, content] of text.split(/\r\n|\r|\n/).entries()) {
    const line = index + 1;
    const cells = content.trim().split(/[\t;]| +/);
    if (!/\d/.test(content)) {
      skipped.push(...(content.trim() ? [{ line, text: content }] : []));
      continue;
    }
    const [metered, corrected] = cells.map(cell => parseDuration(cell, language).seconds);
    if (cells.length !== 2 || !metered || !corrected) {
      return { error: 'unclearLine', line, cell: content };
    }
    rows.push({ metered, corrected });
  }
  if (rows.length < MIN_ROWS) {
    return { error: 'tooFewRows', min: MIN_ROWS };
  }
  return (
    tableFaults(rows)[0] ?? {
      rows: [...rows].sort((a, b) => a.metered - b.metered),
      reading: { layout: 'rows', values: 'times', sorted: false },
      skipped,
    }
  );
};
