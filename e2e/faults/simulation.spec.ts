import fc from 'fast-check';
import { selectRecord, selectUnsyncedCount } from '../../src/redux/records/selectors';
import { deleteRecord, saveRecord } from '../../src/redux/records/writeRecords';
import { buildEstimate } from '../../test/factories';
import { createEmail, expect, getApiUrl, test } from '../support/app';
import { SimulatedDevice, type NetworkFault } from './SimulatedDevice';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 12);
const STEP_COUNT = 60;
const RECORD_IDS = ['a', 'b', 'c', 'd'];
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const FAULTS: NetworkFault[] = [
  'none',
  'none',
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'duplicateRequest',
];

function createPicker(seed: number) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  let index = 0;
  return items => items[numbers[index++ % numbers.length] % items.length];
}

async function createAccount(deviceCount: number, chooseSkewMs = () => 0) {
  const clock = { time: Date.now() };
  const email = createEmail();
  const devices = Array.from(
    { length: deviceCount },
    () => new SimulatedDevice(getApiUrl(), email, () => clock.time),
  );
  for (const device of devices) {
    device.clockSkewMs = chooseSkewMs();
    await device.restart();
    await device.signIn();
  }
  return { clock, devices };
}

/** Returns each device's final titles, and the title of the last write to each record that still exists. */
async function runSimulation(seed: number) {
  const pick = createPicker(seed);
  const chooseSkewMs = () => pick([-9, -2, 0, 3, 12]) * DAY_MS;
  const { clock, devices } = await createAccount(3, chooseSkewMs);
  const lastTitles = new Map<string, string>();

  function editRecord(device: SimulatedDevice) {
    const id = pick(RECORD_IDS);
    const title = `Written at ${clock.time}`;
    device.runtime.store.dispatch(saveRecord('estimate', id, buildEstimate({ title })));
    lastTitles.set(id, title);
  }

  const actions = {
    edit: editRecord,
    delete: ({ runtime: { store } }) => {
      const id = pick(RECORD_IDS);
      if (!selectRecord(store.getState(), 'estimate', id)) return;
      store.dispatch(deleteRecord('estimate', id));
      lastTitles.delete(id);
    },
    sync: device => device.runtime.sync.syncNow(),
    toggleNetwork: ({ device: { behaviors } }) =>
      (behaviors.network = behaviors.network === 'offline' ? 'online' : 'offline'),
    restart: device => device.restart(),
    replayWrite: device => device.replayWrites.length > 0 && pick(device.replayWrites)(),
    // 20 minutes expire the access token, and 100 days the session.
    wait: () => (clock.time += pick([20 * MINUTE_MS, 20 * MINUTE_MS, 30 * DAY_MS, 100 * DAY_MS])),
    changeClock: async device => {
      device.clockSkewMs = chooseSkewMs();
      await device.recover();
    },
  };

  for (const device of devices) {
    device.chooseFault = () => pick(FAULTS);
    device.onResponseInFlight = () => {
      if (!pick([true, false, false, false, false])) return;
      clock.time += 1000;
      editRecord(device);
    };
  }
  for (let step = 0; step < STEP_COUNT; step += 1) {
    clock.time += MINUTE_MS;
    await actions[pick([...Object.keys(actions), 'edit', 'edit', 'sync', 'sync', 'sync'])](
      pick(devices),
    );
  }
  for (const device of [...devices, ...devices]) await device.recover();

  return { devices, expectedTitles: Object.fromEntries(lastTitles) };
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge on the last writes with seed ${seed}`, async () => {
    const { devices, expectedTitles } = await runSimulation(seed);
    for (const device of devices) {
      await device.restart();
      expect(device.getTitlesById()).toEqual(expectedTitles);
      expect(selectUnsyncedCount(device.runtime.store.getState())).toBe(0);
    }
  });
}

test('a deletion reaches a device that reconnects 30 days later', async () => {
  const {
    clock,
    devices: [first, second],
  } = await createAccount(2);
  first.runtime.store.dispatch(saveRecord('estimate', 'a', buildEstimate()));
  await first.recover();
  await second.recover();
  first.runtime.store.dispatch(deleteRecord('estimate', 'a'));
  await first.recover();

  clock.time += 30 * DAY_MS;
  await second.recover();
  await first.recover();

  expect([first.getTitlesById(), second.getTitlesById()]).toEqual([{}, {}]);
});
