import { selectExposure } from '../exposures/slice';
import { selectStorageProblems } from '../persistence/slice';
import { ranOut } from '../photography';
import { reportAlertProblem } from './alertCommands';
import { alarmTimes } from './moments';
import { selectRunningExposure } from './slice';

const KINDS = ['close', 'headsUp'];

// Android moves an alarm that is nearer than this out to it, so arming again would delay it.
const NEAREST_ALARM_MS = 5000;

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const isSameMoment = (a, b) => a?.at === b.at && a.exposureId === b.exposureId;
const succeeds = work =>
  work.then(
    () => true,
    () => false,
  );

export const selectTimerUnreadable = state =>
  selectStorageProblems(state).some(
    ({ code, collection }) => code === 'unreadable' && collection === 'timer',
  );

/** The one routine that makes alarms and presence match the state. Its passes never overlap. */
export function createAlertSync(store, { alerts, alertTexts, appState, clock }) {
  // By kind: the alarm that the system holds or shows, null for none, no entry when unknown.
  const held = new Map();
  // By kind: the last moment for which the app's own cue was heard.
  const sounded = new Map();
  let shownPresence;
  let hasAskedSystem = false;
  let requested = null;
  let isRunning = false;
  let isStopped = false;

  function wantedNow() {
    const state = store.getState();
    const exposure = selectRunningExposure(state);
    if (!exposure) return { presence: null };
    const { id: exposureId, startedAt, endAt } = exposure;
    const texts = alertTexts.exposure(state.settings.language, exposure);
    const wanted = { presence: { exposureId, startedAt, endAt, ...texts.presence } };
    for (const [kind, at] of Object.entries(alarmTimes(exposure))) {
      if (at !== null) wanted[kind] = { kind, at, exposureId, ...texts[kind] };
    }
    return wanted;
  }

  /** Whether an alarm that no running exposure asks for must be left alone all the same. */
  function isLeftToRing(kind) {
    const state = store.getState();
    const alarm = held.get(kind);
    if (selectRunningExposure(state)) return false;
    if (!alarm) return true;
    const exposure = selectExposure(state, alarm.exposureId);
    if (exposure) return kind === 'close' && ranOut(exposure);
    // An earlier launch may have armed it for an exposure that was not saved or is not loaded.
    return (
      alarm.isInherited &&
      (alarm.at <= clock.now() || !appState.isActive() || selectTimerUnreadable(state))
    );
  }

  async function cancel(kind) {
    if (await succeeds(alerts.cancel(kind))) held.set(kind, null);
  }

  async function arm(alarm, afresh) {
    const current = held.get(alarm.kind);
    const isArmed = isSameMoment(current, alarm) && !current.isInherited && !current.hasFailed;
    const isNear = alarm.at - clock.now() < NEAREST_ALARM_MS;
    if (isArmed && (isNear ? afresh !== 'clock' : !afresh && isSame(current, alarm))) return;
    sounded.delete(alarm.kind);
    const isAccepted = await succeeds(alerts.schedule(alarm));
    held.set(alarm.kind, isAccepted ? alarm : { ...alarm, hasFailed: true });
  }

  function matchAlarm(kind, afresh) {
    const wanted = wantedNow()[kind];
    if (wanted?.at > clock.now()) return arm(wanted, afresh);
    if (wanted && !held.has(kind)) held.set(kind, wanted);
    const current = held.get(kind);
    if (current === null) return;
    const wasSounded = current && isSameMoment(sounded.get(kind), current);
    // A closing alarm that is due stays whatever its time: the exposure is about to run out.
    const stays = wanted ? kind === 'close' || isSameMoment(current, wanted) : isLeftToRing(kind);
    if (wasSounded || !stays) return cancel(kind);
  }

  // The timer works without its presence, so a failure only means another try at the next pass.
  async function matchPresence(afresh) {
    const { presence } = wantedNow();
    if (!presence && selectTimerUnreadable(store.getState())) return;
    if (!afresh && isSame(presence, shownPresence)) return;
    shownPresence = (await succeeds(alerts.update(presence))) ? presence : undefined;
  }

  async function inheritAlarms() {
    for (const alarm of await alerts.pending()) {
      if (!held.has(alarm.kind)) held.set(alarm.kind, { ...alarm, isInherited: true });
    }
  }

  async function pass({ afresh }) {
    hasAskedSystem ||= await succeeds(inheritAlarms());
    for (const kind of KINDS) {
      if (!isStopped) await matchAlarm(kind, afresh);
    }
    if (isStopped) return;
    await matchPresence(afresh);
    const hasFailed =
      Boolean(selectRunningExposure(store.getState())) &&
      KINDS.some(kind => held.get(kind)?.hasFailed);
    await store.dispatch(reportAlertProblem(hasFailed));
  }

  /** `afresh` says why what was armed may no longer hold: 'resume' or 'clock'. */
  async function request(afresh = null) {
    requested = { afresh: requested?.afresh === 'clock' ? 'clock' : (afresh ?? requested?.afresh) };
    if (isRunning) return;
    isRunning = true;
    try {
      while (requested && !isStopped) {
        const next = requested;
        requested = null;
        await pass(next);
      }
    } finally {
      isRunning = false;
    }
  }

  return {
    request,
    /** The app's own cue was heard, so the alarm for the same moment need not ring too. */
    callOff(kind, moment) {
      sounded.set(kind, moment);
      request();
    },
    stop() {
      isStopped = true;
    },
  };
}
