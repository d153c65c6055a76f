/**
 * A wall clock that stands still, or runs with Jest's fake timers where those are on.
 * `set` and `advance` move the clock alone and fire no timer, as changing a phone's clock does.
 */
export function createFakeClock(startAt = Date.UTC(2027, 0, 6, 21)) {
  // Jest's fake setTimeout carries its clock.
  const elapsed = () => setTimeout.clock?.now ?? 0;
  let offset = startAt - elapsed();
  return {
    now: () => offset + elapsed(),
    set(ms) {
      offset = ms - elapsed();
    },
    advance(ms) {
      offset += ms;
    },
  };
}
