import { hasEnded, outranks } from '../records/collection';
import { LISTS } from './collections';

const isSameVersion = (a, b) => Boolean(a && b) && !outranks(a, b) && !outranks(b, a);

/** `updates` maps ids to records, or to null. Returns the same array if they change nothing. */
function updatedList(records, updates) {
  if (!updates.size) return records;
  const kept = records.filter(record => {
    if (isSameVersion(record, updates.get(record.id))) updates.delete(record.id);
    return !updates.has(record.id);
  });
  const added = [...updates.values()].filter(Boolean);
  return added.length || kept.length < records.length ? kept.concat(added) : records;
}

// Two tabs can each start an exposure. The one on show stays, and the other waits in storage.
function chosen(candidates, currentId) {
  const running = candidates.filter(({ state }) => state === 'running');
  const best = running.length ? running : candidates;
  return best.find(({ id }) => id === currentId) ?? best.at(-1) ?? null;
}

function restoredTimer(timer, catalogue, unsaved) {
  const storedIds = catalogue.pagesOf('timer').flatMap(page => [...page.records.keys()]);
  const records = [...new Set([...storedIds, ...unsaved.timer.keys()])]
    .filter(id => !unsaved.exposures.has(id))
    .map(id => (unsaved.timer.has(id) ? unsaved.timer.get(id) : catalogue.recordOf('timer', id)))
    .filter(record => record && !hasEnded(record));
  const exposures = records.filter(record => !record.frame);
  const queues = records.filter(record => record.frame);
  const open = chosen(exposures, timer.exposure?.id);
  const frame = chosen(queues, timer.queue?.bracketId)?.frame ?? null;

  const isSameExposure = open?.id === timer.exposure?.id && isSameVersion(open, timer.exposure);
  const isSameFrame =
    frame?.bracketId === timer.queue?.bracketId && frame?.frameIndex === timer.queue?.frameIndex;
  const exposure = isSameExposure ? timer.exposure : open;
  const queue = isSameFrame ? timer.queue : frame;
  return exposure === timer.exposure && queue === timer.queue ? timer : { exposure, queue };
}

function restoredSettings(settings, catalogue, unsaved) {
  const differing = Object.keys(settings)
    .filter(id => !unsaved.settings.has(id))
    .map(id => catalogue.recordOf('settings', id))
    .filter(
      stored => stored && JSON.stringify(stored.value) !== JSON.stringify(settings[stored.id]),
    )
    .map(({ id, value }) => [id, value]);
  return differing.length ? { ...settings, ...Object.fromEntries(differing) } : settings;
}

/** The slices in which storage differs from `state`. Unsaved changes stay as they are. */
export function restoredSlices(state, catalogue, unsaved) {
  const changedIds = catalogue.takeChangedIds();
  const slices = {
    timer: restoredTimer(state.timer, catalogue, unsaved),
    settings: restoredSettings(state.settings, catalogue, unsaved),
  };
  for (const list of LISTS) {
    const updates = new Map();
    for (const id of changedIds[list]) {
      const record = catalogue.recordOf(list, id);
      const belongs = record && (list !== 'exposures' || hasEnded(record));
      if (!unsaved[list].has(id)) updates.set(id, belongs ? record : null);
    }
    slices[list] = updatedList(state[list], updates);
  }
  return Object.fromEntries(Object.entries(slices).filter(([name, next]) => next !== state[name]));
}
