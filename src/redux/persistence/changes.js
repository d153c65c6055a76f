import { touched } from '../records/collection';
import { DEFAULT_SETTINGS } from '../settings/slice';
import { byCollection, LISTS, settingRecords } from './collections';

/** By id, the records that are new or changed, and null for those that are gone. */
function listChanges(before, after) {
  const changes = new Map();
  if (before === after) return changes;
  // Most changes leave nearly every record in its place, and those need no looking up.
  const moved = (records, others) => records.filter((record, at) => record !== others[at]);
  const remaining = new Map(moved(before, after).map(record => [record.id, record]));
  for (const record of moved(after, before)) {
    if (remaining.get(record.id) !== record) changes.set(record.id, record);
    remaining.delete(record.id);
  }
  for (const id of remaining.keys()) changes.set(id, null);
  return changes;
}

/**
 * Finds what the user changed by comparing the store's slices with how they last looked.
 * `unsaved` maps each collection's ids to the record to save, or to null for a deletion.
 */
export function createChanges(store, catalogue, clock) {
  const unsaved = byCollection(() => new Map());
  let seen = {
    ...Object.fromEntries(LISTS.map(list => [list, []])),
    timer: { exposure: null, queue: null },
    settings: DEFAULT_SETTINGS,
  };

  function collectTimer({ exposure, queue }, historyChanges) {
    const before = seen.timer;
    if (exposure !== before.exposure) {
      if (before.exposure) unsaved.timer.set(before.exposure.id, null);
      if (exposure) unsaved.timer.set(exposure.id, exposure);
    }
    if (queue !== before.queue) {
      if (before.queue) unsaved.timer.set(before.queue.bracketId, null);
      if (queue) {
        const id = queue.bracketId;
        const updatedAt = catalogue.recordOf('timer', id)?.updatedAt;
        unsaved.timer.set(id, touched({ id, updatedAt, frame: queue }, clock.now()));
      }
    }
    // An exposure ends on the timer's page, in one write with its bracket's next frame, and moves
    // to history afterwards. So a launch never needs history to know whether it still runs.
    for (const [id, record] of historyChanges) {
      const movedTheQueue = queue !== before.queue && record?.bracketId;
      if (unsaved.timer.has(id) || movedTheQueue) unsaved.timer.set(id, record);
    }
  }

  return {
    unsaved,

    hasNews: () => Object.keys(seen).some(name => store.getState()[name] !== seen[name]),

    collect() {
      const state = store.getState();
      for (const list of LISTS) {
        const changes = listChanges(seen[list], state[list]);
        changes.forEach((record, id) => unsaved[list].set(id, record));
        if (list === 'exposures') collectTimer(state.timer, changes);
      }
      for (const setting of settingRecords(state.settings)) {
        if (setting.value !== seen.settings[setting.id]) unsaved.settings.set(setting.id, setting);
      }
      seen = Object.fromEntries(Object.keys(seen).map(name => [name, state[name]]));
    },

    /** These slices come from storage, so they are no news. */
    expect(slices) {
      seen = { ...seen, ...slices };
    },
  };
}
