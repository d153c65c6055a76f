import { LISTS, settingRecords } from '../persistence/collections';
import { hasEnded, mergeRecords, outranks, touched } from '../records/collection';

const localRecords = (state, list) =>
  list === 'exposures' && state.timer.exposure
    ? [...state.exposures, state.timer.exposure]
    : state[list];

/**
 * At most one exposure is left running. The others are logged with their `updatedAt` unchanged,
 * so that a later backup with their real ending still wins.
 */
function placeExposures(exposures, open, now) {
  const placed = { timer: [], exposures: [] };
  let timerId = open?.id;
  for (const exposure of exposures) {
    if (hasEnded(exposure)) {
      placed.exposures.push(exposure);
      // A launch learns of an ending from the timer's page alone.
      if (exposure.id === open?.id) placed.timer.push(exposure);
    } else if (exposure.id === timerId || (timerId === undefined && now < exposure.endAt)) {
      placed.timer.push(exposure);
      timerId = exposure.id;
    } else {
      const state = now < exposure.endAt ? 'stopped' : 'finished';
      const endedAt = Math.max(exposure.startedAt, Math.min(now, exposure.endAt));
      placed.exposures.push({ ...exposure, state, endedAt });
    }
  }
  return placed;
}

/** The settings to store, or null to keep those in use. */
function mergedSettings(state, incoming, added) {
  const { settings } = state;
  if (outranks(incoming, settings)) return incoming;

  // Picking a film or a language on a new phone must not cost the user the old phone's settings.
  const isFreshInstall = LISTS.every(list => !state[list].length);
  if (isFreshInstall && incoming.updatedAt > 0) {
    return touched({ ...incoming, updatedAt: settings.updatedAt }, 0);
  }
  const { activeCameraId, activeLensId } = incoming;
  const hasNoActiveGear = !settings.activeCameraId && !settings.activeLensId;
  const bringsActiveGear = added.some(({ id }) => id === activeCameraId || id === activeLensId);
  return hasNoActiveGear && bringsActiveGear
    ? touched({ ...settings, activeCameraId, activeLensId }, 0)
    : null;
}

/** The `records` to store, by collection, and how many of them are `added` and `updated`. */
export function planImport(state, contents, now) {
  const records = {};
  const added = [];
  let updated = 0;
  for (const list of LISTS) {
    const local = new Map(localRecords(state, list).map(record => [record.id, record]));
    records[list] = mergeRecords([], contents[list]).filter(
      record =>
        record.state !== 'ready' &&
        (!local.has(record.id) || outranks(record, local.get(record.id))),
    );
    for (const record of records[list]) {
      if (local.has(record.id)) updated++;
      else added.push(record);
    }
  }
  const settings = mergedSettings(state, contents.settings, added);
  return {
    records: {
      ...records,
      ...placeExposures(records.exposures, state.timer.exposure, now),
      settings: settings ? settingRecords(settings) : [],
    },
    added: added.length,
    updated,
  };
}
