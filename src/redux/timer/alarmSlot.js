import { selectExposure } from '../exposures/slice';
import { ranOut } from '../photography';
import { isSame, succeeds } from './matching';
import { alarmTimes } from './moments';
import { selectRunningExposure } from './slice';

// Android moves an alarm that is nearer than this out to it, so arming again would delay it.
const NEAREST_ALARM_MS = 5000;

const isSameMoment = (a, b) => a?.at === b.at && a.exposureId === b.exposureId;

/** Decides when the system's alarm of one kind is armed, cancelled or left to ring. */
export function createAlarmSlot(kind, store, { alerts, alertTexts, appState, clock }) {
  // The alarm that the system holds or shows: null for none, undefined when unknown.
  let held;
  let sounded;

  // The closing alarm outlives an exposure that ran out, since it may not have rung yet.
  function servedExposure(state) {
    const running = selectRunningExposure(state);
    if (running || kind !== 'close' || !held) return running;
    const ended = selectExposure(state, held.exposureId);
    return ended && ranOut(ended) ? ended : null;
  }

  function alarmFor(exposure, { settings }) {
    const at = alarmTimes(exposure)[kind];
    if (at === null) return null;
    const texts = alertTexts.exposure(settings.language, exposure)[kind];
    return { kind, at, exposureId: exposure.id, ...texts };
  }

  /** Whether what an earlier launch left is spared, though no exposure in the store asks for it. */
  function isSpared(state, isStoreComplete) {
    if (held === undefined) return true;
    if (!held?.isInherited) return false;
    // Nobody is looking, and the shutter may be open for an exposure whose save failed.
    if (!appState.isActive()) return true;
    if (selectExposure(state, held.exposureId)) return false;
    return !isStoreComplete || held.at <= clock.now();
  }

  async function cancel() {
    if (held !== null && (await succeeds(alerts.cancel(kind)))) held = null;
  }

  async function arm(alarm) {
    sounded = undefined;
    const isAccepted = await succeeds(alerts.schedule(alarm));
    // The alarm that could not be replaced would close the shutter too soon.
    if (!isAccepted && held?.at < alarm.at) await cancel();
    held = isAccepted ? alarm : { ...alarm, hasFailed: true };
  }

  function matchAhead(alarm, afresh) {
    const isArmed = isSameMoment(held, alarm) && !held.isInherited && !held.hasFailed;
    const isNear = alarm.at - clock.now() < NEAREST_ALARM_MS;
    if (!isArmed || (!isNear && (afresh || !isSame(held, alarm)))) return arm(alarm);
  }

  function matchDue(alarm) {
    if (held === undefined) held = alarm;
    if (isSameMoment(sounded, alarm)) return cancel();
    if (isSameMoment(held, alarm)) return;
    // The end was moved to a moment that has passed.
    if (kind !== 'close') return cancel();
    if (!held?.isInherited) return arm(alarm);
  }

  return {
    hasFailed: () => Boolean(held?.hasFailed && selectRunningExposure(store.getState())),

    inherit(pending) {
      const alarm = pending.find(each => each.kind === kind);
      if (alarm && held === undefined) held = { ...alarm, isInherited: true };
    },

    noteSounded(moment) {
      sounded = moment;
    },

    async match({ afresh, isStoreComplete }) {
      const state = store.getState();
      const exposure = servedExposure(state);
      if (!exposure) return isSpared(state, isStoreComplete) || cancel();
      const alarm = alarmFor(exposure, state);
      if (!alarm) return cancel();
      const isAhead = exposure.state === 'running' && alarm.at > clock.now();
      return isAhead ? matchAhead(alarm, afresh) : matchDue(alarm);
    },
  };
}
