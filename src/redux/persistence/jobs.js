/** Runs jobs one at a time, each with storage to itself, also across browser tabs. */
export function createJobs(storage) {
  let last = Promise.resolve();

  function run(job) {
    const result = last.then(() => storage.exclusively(job));
    last = result.catch(() => {});
    return result;
  }

  /** A function that queues `job`, unless it is queued already and has yet to start. */
  function coalesced(job) {
    let waiting = null;
    return () => {
      waiting ??= run(() => {
        waiting = null;
        return job();
      });
      return waiting;
    };
  }

  async function drained() {
    let awaited;
    while (awaited !== last) {
      awaited = last;
      await awaited;
    }
  }

  return { run, coalesced, drained };
}
