import { hasEnded } from '../records/collection';
import { writeBatch } from './batches';
import { COLLECTIONS } from './collections';

/** Writes unsaved changes in an order that leaves storage sound wherever it is cut short. */
export function createWriter({ storage, catalogue, pages, reader, changes }) {
  const { unsaved } = changes;
  const failed = new Set();

  const isDeleted = (collection, id) => unsaved[collection].get(id) === null;

  const pagesHolding = (collection, ids, test) =>
    new Set(ids.flatMap(id => catalogue.holdersOf(collection, id).filter(page => test(page, id))));

  async function saveRecords(collection) {
    const isWaitingForTimer = ({ id }) => collection === 'exposures' && unsaved.timer.get(id);
    const records = [...unsaved[collection].values()].filter(
      record => record && !isWaitingForTimer(record),
    );
    if (!records.length) return;
    await pages.append(collection, records, id => collection === 'timer' && isDeleted('timer', id));
    for (const record of records) {
      if (unsaved[collection].get(record.id) === record) unsaved[collection].delete(record.id);
    }
  }

  async function pruneAll(collection, targets, isRemoved) {
    for (const page of targets) {
      if (collection !== 'timer') await saveTimer();
      await pages.prune(page, id => isRemoved(page, id));
    }
  }

  /** Removes versions that another page outranks, and rewrites corrupt pages. */
  async function tidy(collection) {
    function isObsolete(page, id) {
      if (unsaved[collection].get(id) || catalogue.homeOf(collection, id) === page) return false;
      // The timer's ended version stays for as long as a running one could be restored.
      const isOpenIn = holder => !hasEnded(holder.records.get(id));
      const isGuard = page.collection === 'timer' && !isOpenIn(page);
      return !(isGuard && catalogue.holdersOf(collection, id).some(isOpenIn));
    }
    const targets = pagesHolding(collection, catalogue.duplicatedIds(collection), isObsolete);
    for (const page of catalogue.pagesOf(collection)) if (page.needsRewrite) targets.add(page);
    await pruneAll(collection, targets, isObsolete);
  }

  // A deletion waits until every page is known, or an older version could take the record's place.
  async function saveDeletions(collection) {
    const ids = [...unsaved[collection].keys()].filter(id => isDeleted(collection, id));
    if (!ids.length || !reader.hasSeenAll(collection)) return;
    const isRemoved = (page, id) =>
      isDeleted(collection, id) && (collection !== 'timer' || page.collection === 'timer');
    await pruneAll(collection, pagesHolding(collection, ids, isRemoved), isRemoved);

    const mayRemain = reader
      .problems()
      .some(problem => problem.code === 'unreadable' && problem.collection === collection);
    for (const id of mayRemain ? [] : ids) {
      const isHeld = catalogue.holdersOf(collection, id).some(page => isRemoved(page, id));
      if (isDeleted(collection, id) && !isHeld) unsaved[collection].delete(id);
    }
  }

  /** Ended exposures that a kill left on the timer's page. */
  function resumeMovesToHistory() {
    for (const page of catalogue.pagesOf('timer')) {
      for (const [id, record] of page.records) {
        const isStranded = hasEnded(record) && catalogue.homeOf('timer', id) === page;
        if (isStranded && !unsaved.exposures.has(id)) unsaved.exposures.set(id, record);
      }
    }
  }

  async function save(collection) {
    try {
      if (collection === 'exposures') resumeMovesToHistory();
      await saveRecords(collection);
      await tidy(collection);
      await saveDeletions(collection);
      failed.delete(collection);
    } catch {
      failed.add(collection);
    }
  }

  /** Long jobs call this between writes, so that Start and Stop never wait for them. */
  async function saveTimer() {
    const before = new Map(unsaved.timer);
    changes.collect();
    if ([...unsaved.timer].some(([id, record]) => before.get(id) !== record)) await save('timer');
  }

  return {
    async saveAll() {
      changes.collect();
      for (const collection of COLLECTIONS) await save(collection);
    },

    /** Stores all of these records, given by collection, or rejects and stores none. */
    async saveTogether(recordsByCollection) {
      for (const { name, records } of await writeBatch(storage, recordsByCollection, saveTimer)) {
        const page = Object.assign(catalogue.page(name), { status: 'read', isStored: true });
        catalogue.setRecords(page, records);
        for (const { id } of records) {
          if (isDeleted(name.collection, id)) unsaved[name.collection].delete(id);
        }
      }
    },

    isWaitingForHistory: () => [...unsaved.exposures.values()].includes(null),

    problems: () => [...failed].map(collection => ({ code: 'saveFailed', collection })),
  };
}
