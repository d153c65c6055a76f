import fc from 'fast-check';
import { countersAt } from '../../../src/redux/photography';
import { changeSettings } from '../../../src/redux/settings/slice';
import {
  addTime,
  finishExposure,
  pauseLeadIn,
  startReady,
  stopExposure,
} from '../../../src/redux/timer/commands';
import { checkProperty } from '../../support/property';
import { createPhone } from './phone';

const SEQUENCES = 1000;
const HOUR = 3600000;
const LEAD_IN_MS = 3000;
const BEFORE_CLOCKS_GO_BACK = Date.UTC(2027, 9, 31, 0, 58);

// The system rings a quarter of a second late at best, and five seconds late at worst.
const ALARM_DELAYS_MS = [250, 5000];

/**
 * What the photographer did and expects, worked out apart from the app. `open` is the exposure in
 * hand, `saved` what a relaunch must find, `owed` a natural end that has not been heard yet.
 */
function createWorld({ alarmDelayMs }) {
  const world = {
    alarmDelayMs,
    zoneOffsetMs: 0,
    isWriteFailing: false,
    open: null,
    ended: {},
    saved: { open: null, ended: {} },
    owed: null,
    // The exposures that ran out or were lost with a failed write, whose alarm may yet ring.
    mayRing: new Set(),
  };
  // A Jest worker cannot change its zone, so these texts stand in for the local time.
  const texts = {
    exposure(_language, { endAt }) {
      const closeAt = endAt + world.zoneOffsetMs;
      return { close: { closeAt }, headsUp: { closeAt }, presence: { closeAt } };
    },
  };
  world.phone = createPhone({ startAt: BEFORE_CLOCKS_GO_BACK, texts });
  return world;
}

const now = world => world.phone.clock.now();
const isActive = world => world.phone.appState.isActive();
const isRunning = world => Boolean(world.open?.endAt);
const isInLeadIn = world =>
  isRunning(world) &&
  now(world) < world.open.startedAt &&
  now(world) >= world.open.startedAt - LEAD_IN_MS;

function begin(world, id, seconds) {
  const startedAt = now(world) + LEAD_IN_MS;
  world.open = { id, seconds, startedAt, endAt: startedAt + seconds * 1000 };
  // Whoever starts another exposure has seen the last one end.
  world.owed = null;
}

function end(world, state, endedAt) {
  world.ended = { ...world.ended, [world.open.id]: { state, endedAt } };
  world.open = null;
}

function runOut(world) {
  if (!isRunning(world) || now(world) < world.open.endAt) return;
  world.mayRing.add(world.open.id);
  end(world, 'finished', world.open.endAt);
}

/** Lets `pass` move the clock, rings what falls due, and notes whether the end was heard. */
async function passTime(world, pass) {
  const { alerts, cues } = world.phone;
  cues.sounded.length = 0;
  await pass();
  const { open } = world;
  if (isRunning(world) && now(world) >= open.endAt) {
    world.owed = open.id;
  }
  const rung = Object.values(alerts.armed).filter(
    ({ at }) => at + world.alarmDelayMs <= now(world),
  );
  for (const { kind } of rung) delete alerts.armed[kind];
  const bell = rung.find(({ kind }) => kind === 'close');
  const wasCued = cues.sounded.includes('close');
  expect(Boolean(bell && wasCued)).toBe(false);
  if (bell || wasCued) world.owed = null;
}

async function run(world, ms) {
  await passTime(world, () => world.phone.run(ms));
  runOut(world);
}

async function resume(world) {
  await world.phone.setActive(true);
  runOut(world);
}

const endEarly = (command, state) => async world => {
  await world.phone.do(command());
  if (isInLeadIn(world)) world.open = null;
  else if (isRunning(world)) end(world, state, Math.max(now(world), world.open.startedAt));
};

const USER_STEPS = {
  async start(world, seconds) {
    const exposure = await world.phone.start(seconds);
    if (!isRunning(world)) begin(world, exposure.id, seconds);
  },
  async pause(world) {
    await world.phone.do(pauseLeadIn());
    if (isInLeadIn(world)) world.open = { ...world.open, startedAt: null, endAt: null };
  },
  async restart(world) {
    await world.phone.do(startReady());
    if (world.open && !isRunning(world)) begin(world, world.open.id, world.open.seconds);
  },
  async addMinute(world) {
    await world.phone.do(addTime('minute'));
    if (isRunning(world)) world.open = { ...world.open, endAt: world.open.endAt + 60000 };
  },
  stop: endEarly(stopExposure, 'stopped'),
  finish: endEarly(finishExposure, 'finished'),
  setSound: (world, sound) => world.phone.do(changeSettings({ sound })),
};

const PHONE_STEPS = {
  wait: run,
  async waitForEnd(world, offsetMs) {
    const left = isRunning(world) ? world.open.endAt + offsetMs - now(world) : 0;
    if (left > 0 && left < HOUR / 10) await run(world, left);
  },
  // Android may go on running JavaScript here.
  leave: world => world.phone.setActive(false),
  resume,
  async suspend(world, ms) {
    await world.phone.setActive(false);
    await passTime(world, () => world.phone.clock.advance(ms));
    await resume(world);
  },
  async relaunch(world, { ms, ...options }) {
    world.phone.kill();
    await passTime(world, () => world.phone.clock.advance(ms));
    if (world.isWriteFailing) {
      world.mayRing.add(world.phone.alerts.armed.close?.exposureId);
      Object.assign(world, world.saved, { isWriteFailing: false, owed: null });
    }
    await world.phone.launch(options);
    runOut(world);
    // The history follows the first screen.
    await run(world, 500);
  },
  async failWrites(world, isFailing) {
    world.phone.storage.failWrites(isFailing);
    world.isWriteFailing = isFailing;
    // Leaving the app makes it try again.
    if (!isFailing) await PHONE_STEPS.suspend(world, 0);
  },
  // The app sees the change at its next tick.
  async setClock(world, byMs) {
    world.phone.clock.advance(byMs);
    await run(world, 1000);
  },
  async changeZone(world, byMs) {
    world.zoneOffsetMs += byMs;
    await PHONE_STEPS.suspend(world, 0);
  },
};

function check(world) {
  const { phone, open } = world;
  const { armed, presence } = phone.alerts;
  const history = Object.fromEntries(
    phone.history().map(({ id, state, endedAt }) => [id, { state, endedAt }]),
  );
  expect(history).toEqual(world.ended);

  if (isRunning(world)) {
    const { id, startedAt, endAt } = open;
    const closeAt = endAt + world.zoneOffsetMs;
    expect(phone.running()).toMatchObject({ id, startedAt, endAt });
    expect(armed.close).toMatchObject({ exposureId: id, at: endAt });
    if (endAt - now(world) >= 5000) expect(armed.close.closeAt).toBe(closeAt);
    expect(presence).toEqual({ exposureId: id, startedAt, endAt, closeAt });
    if (armed.headsUp) expect(armed.headsUp.at).toBe(endAt - 30000);
    else expect(endAt - startedAt <= 120000 || now(world) >= endAt - 30000).toBe(true);
    if (now(world) >= startedAt) {
      const { remainingSec } = countersAt(phone.running(), now(world));
      expect(remainingSec).toBe(Math.ceil((endAt - now(world)) / 1000));
    }
  } else {
    expect([phone.running(), presence]).toEqual([null, null]);
    if (armed.close) expect(world.mayRing).toContain(armed.close.exposureId);
    if (world.owed) expect(armed.close?.exposureId).toBe(world.owed);
    if (isActive(world)) expect(armed.headsUp).toBeUndefined();
  }
}

const step = (name, argument = fc.constant(), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const gap = fc.constantFrom(0, 100, 900, 2500, 4000, 30000, 100000);
const longGap = fc.oneof(gap, fc.constantFrom(HOUR, 200 * HOUR));

const anyStep = fc.oneof(
  step('start', fc.constantFrom(1, 2.5, 8, 60, 121, 300, 86400), 5),
  step('pause'),
  step('restart'),
  step('addMinute'),
  step('stop'),
  step('finish'),
  step('setSound', fc.boolean()),
  step('wait', gap, 2),
  step('waitForEnd', fc.constantFrom(-30000, -4000, -1, 0, 100, 3000), 4),
  step('leave', undefined, 2),
  step('resume'),
  step('suspend', longGap),
  step(
    'relaunch',
    fc.record({ ms: longGap, isActive: fc.boolean(), loadsHistory: fc.boolean() }),
    2,
  ),
  step('failWrites', fc.boolean()),
  step('setClock', fc.constantFrom(-HOUR, -10000, -1500, 1500, 10000, HOUR)),
  // An hour either way is what daylight saving does.
  step('changeZone', fc.constantFrom(-9 * HOUR, -HOUR, HOUR, 5.5 * HOUR)),
);

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test(`the timer keeps its promises through ${SEQUENCES} sequences`, () =>
  checkProperty(
    fc.asyncProperty(
      fc.constantFrom(...ALARM_DELAYS_MS),
      fc.array(anyStep, { minLength: 1, maxLength: 30, size: 'max' }),
      async (alarmDelayMs, steps) => {
        jest.clearAllTimers();
        const world = createWorld({ alarmDelayMs });
        await world.phone.launch();
        for (const [name, argument] of steps) {
          if (name in USER_STEPS) await resume(world);
          await (USER_STEPS[name] ?? PHONE_STEPS[name])(world, argument);
          if (!world.isWriteFailing) world.saved = { open: world.open, ended: world.ended };
          check(world);
        }
      },
    ),
    SEQUENCES,
  ));
