import {
  hasFault,
  readDuration,
  readIso,
  readLabel,
  readName,
  readNote,
  readPercent,
} from '../../entry/fields';
import { MAX_NAME_LENGTH } from '../../records/vocabulary';
import { isBlank } from './rows';

export const readDetails = (typed, language) => ({
  name: readName(typed.name),
  maker: readLabel(typed.maker),
  iso: readIso(typed.iso, language),
  notes: readNote(typed.notes),
  testedUpTo: readDuration(typed.testedUpTo, language),
  pullPct: readPercent(typed.pullPct, language),
  colorNote: readNote(typed.colorNote),
});

// A number reads the same in any language; what is not one yet is kept as typed.
const spareEntry = (entry, text) => entry.value ?? text.slice(0, MAX_NAME_LENGTH);

const sparePower = (power, { entries }) => ({
  exponent: spareEntry(entries.exponent, power.exponent),
  threshold: spareEntry(entries.threshold, power.threshold),
  smooth: power.smooth,
});

const spareTable = (table, { entries, cells }) => ({
  rows: table.rows
    .map((row, at) => ({
      metered: spareEntry(cells[at].metered, row.metered.text),
      corrected: spareEntry(cells[at].corrected, row.corrected.text),
    }))
    .filter((_, at) => !isBlank(table.rows[at])),
  threshold: spareEntry(entries.threshold, table.threshold),
});

/** The fields to save, or null while anything in use is at fault. */
export function stockOf(draft, { details, power, table }) {
  const isTable = draft.model === 'lut';
  const { curve } = isTable ? table : power;
  if (!curve || hasFault(details) || (isTable && draft.paste.result?.error)) return null;
  const advice = { pullPct: details.pullPct.value, colorNote: details.colorNote.value };
  return {
    name: details.name.value,
    maker: details.maker.value,
    iso: details.iso.value,
    type: draft.details.type,
    builtIn: false,
    notes: details.notes.value,
    ...curve,
    dataUpToSec: details.testedUpTo.value,
    advice: advice.pullPct !== null || advice.colorNote ? advice : null,
    spare: isTable
      ? { power: sparePower(draft.power, power) }
      : { lut: spareTable(draft.table, table) },
  };
}
