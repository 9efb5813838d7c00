import { describe, expect, test } from 'vitest';
import { approvedState } from '../../dev/standIns/screenTime';
import { stageOf } from '../../src/navigation/stages';
import { memoryPhone } from '../support/memoryPhone';
import { sampleAttempt } from '../support/samples';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const succeeds = (task) =>
  task.then(
    () => true,
    () => false,
  );

async function wholeHistory({ saved, history }) {
  const { attempts, pageCount } = saved.getState().ledger;
  const pages = await Promise.all(
    upTo(pageCount).map((back) => history.readPage(pageCount - back)),
  );
  return [...attempts, ...pages.flat()].map(({ id }) => id);
}

/** A set-up phone whose next attempt also moves a page of history. */
async function usedPhone() {
  const phone = memoryPhone();
  const stores = await phone.setUp();
  for (const number of upTo(54))
    await stores.rewards.record(sampleAttempt(`old-${number}`, { passed: false }));
  await stores.history.archive();
  phone.writes = 0;
  return { phone, stores, earlier: await wholeHistory(stores) };
}

async function unlockLoop({ shelf, rewards, history }) {
  const passage = await shelf.deal({ swap: false });
  await rewards.submit(sampleAttempt('new', { passageId: passage.id }), passage);
  await succeeds(history.archive());
}

function expectTenMinutes(phone) {
  phone.wait(9.9);
  expect(phone.openGame()).toBe('opens');
  phone.wait(0.1);
  expect(phone.openGame()).toBe('shielded');
}

describe('the unlock loop', async () => {
  const trial = await usedPhone();
  await unlockLoop(trial.stores);
  const writes = upTo(trial.phone.writes);

  test.each(writes)('loses nothing when write %d fails', async (failing) => {
    const { phone, stores, earlier } = await usedPhone();
    phone.fails = (write) => write === failing;
    await unlockLoop(stores);

    expect(await wholeHistory(await phone.launch())).toEqual(['new', ...earlier]);
    expectTenMinutes(phone);
  });

  test.each(writes)(
    'grants once, and only what it said it granted, when all from write %d fail',
    async (failing) => {
      const { phone, stores, earlier } = await usedPhone();
      phone.fails = (write) => write >= failing;
      const toldGranted = await succeeds(unlockLoop(stores));
      phone.fails = () => false;

      const relaunched = await phone.launch();
      expect(phone.openGame()).toBe(toldGranted ? 'opens' : 'shielded');
      await unlockLoop(relaunched);
      expect(await wholeHistory(relaunched)).toEqual(['new', ...earlier]);
      expectTenMinutes(phone);
    },
  );
});

describe('setup', async () => {
  const trial = memoryPhone();
  const whole = (await trial.setUp()).saved.getState();

  test.each(upTo(trial.writes))('loses nothing when write %d fails', async (failing) => {
    const phone = memoryPhone();
    phone.fails = (write) => write === failing;
    await phone.setUp();
    expect((await phone.launch()).saved.getState()).toEqual(whole);
    expect(phone.openGame()).toBe('shielded');
  });

  test.each(upTo(trial.writes))(
    'resumes, guarded once it has a passcode, when all from write %d fail',
    async (failing) => {
      const phone = memoryPhone();
      phone.fails = (write) => write >= failing;
      const finished = await succeeds(phone.setUp());
      phone.fails = () => false;

      const saved = (await phone.launch()).saved.getState();
      const stages = finished
        ? ['child']
        : saved.passcode
          ? ['guard']
          : ['welcome', 'Intake', 'Subscription', 'PasscodeSetup'];
      expect(stages).toContain(stageOf(saved, 'closed').key);
      await phone.setUp();
      expect(phone.openGame()).toBe('shielded');
    },
  );
});

describe('damage', async () => {
  async function rewardedPhone() {
    const { phone, stores } = await usedPhone();
    await unlockLoop(stores);
    await stores.shelf.saveFamilyPassage({
      ...stores.shelf.getState().passages[0],
      id: 'ours',
      kind: 'family',
    });
    return { phone, saved: stores.saved.getState(), history: await wholeHistory(stores) };
  }
  const keys = [...(await rewardedPhone()).phone.disk.keys()];
  const HARMS = [
    (text) => text.slice(0, -9),
    () => '',
    () => '{"version":1,"revision":999,"data":7}',
  ];

  test.each(keys)('to %s loses nothing, and is mended', async (key) => {
    const { phone, saved, history } = await rewardedPhone();
    const sound = phone.disk.get(key);
    for (const harm of HARMS) {
      phone.disk.set(key, harm(sound));
      const stores = await phone.launch();
      expect(stores.saved.getState()).toEqual(saved);
      expect(await wholeHistory(stores)).toEqual(history);
      expect(phone.disk.get(key)).toBe(sound);
    }
    expectTenMinutes(phone);
  });

  test.each(keys.filter((key) => !key.endsWith('.copy')))(
    'to both copies of %s spares the rest and opens nothing',
    async (key) => {
      const { phone, saved } = await rewardedPhone();
      phone.disk.set(key, '{').set(`${key}.copy`, '{');
      phone.wait(10);

      const stores = await phone.launch();
      const after = stores.saved.getState();
      const spared = Object.keys(saved).filter(
        (name) => name !== 'damaged' && !key.endsWith(`.${name}`),
      );
      expect(spared.map((name) => after[name])).toEqual(spared.map((name) => saved[name]));
      expect(after.ledger.pageCount).toBe(saved.ledger.pageCount);
      expect([
        stageOf(after, 'closed').key,
        stores.lock.getState().lock.state,
        phone.openGame(),
      ]).toEqual(['child', 'locked', 'shielded']);
    },
  );
});

test('launch reads no page of history', async () => {
  const { phone } = await usedPhone();
  phone.reads = [];
  await phone.launch();
  expect(phone.reads).toContain('lamplit.ledger');
  expect(phone.reads.filter((key) => key.includes('history'))).toEqual([]);
});

test('a Keychain that cannot be read stops the launch, and is not taken for an empty one', async () => {
  const { phone } = await usedPhone();
  phone.services.secrets.getItem = () => Promise.reject(new Error('locked'));
  await expect(phone.launch()).rejects.toThrow();
});

test('a passcode guess that cannot be counted is not checked, and guesses at once count singly', async () => {
  const { phone, stores } = await usedPhone();
  phone.fails = () => true;
  await expect(stores.gate.verify('1234')).rejects.toThrow();

  phone.fails = () => false;
  const guesses = ['0001', '0002', '0003', '0004', '0005', '1234'];
  expect(await Promise.all(guesses.map(stores.gate.verify))).not.toContain(true);
});

test('a plan that iOS refuses at launch is flagged, and tried again each minute', async () => {
  const phone = memoryPhone(Object.fromEntries((await usedPhone()).phone.disk), approvedState);
  phone.ios.failMonitoring(true);
  const { lock } = await phone.launch();
  expect(lock.getState().outOfStep).toBe(true);

  phone.ios.failMonitoring(false);
  phone.wait(1);
  await lock.tick();
  expect([lock.getState().outOfStep, phone.openGame()]).toEqual([false, 'shielded']);
});
