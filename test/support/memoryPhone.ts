import { createHash } from 'node:crypto';
import { setupActions } from '../../dev/setUpFamily';
import { createFakeBilling } from '../../dev/standIns/billing';
import { createScreenTimeStandIn } from '../../dev/standIns/screenTime';
import { localise } from '../../src/i18n';
import { createScreenTime } from '../../src/services/screenTime/createScreenTime';
import { openStores } from '../../src/stores';
import { samplePassages, sampleSession } from './samples';

const locale = { tags: ['en-US'], uses24HourClock: false, firstWeekday: 0 };
const { shield } = localise(locale);

/** A phone with no screen. `fails(n)` decides whether its nth write fails. */
export function memoryPhone(stored = {}, screenTimeState = undefined) {
  const disk = new Map(Object.entries(stored));
  const now = () => new Date(phone.time);
  const ios = createScreenTimeStandIn({ now, saved: screenTimeState, prompt: async () => true });
  let ids = 0;

  const store = (prefix) => ({
    getItem: async (key) => (phone.reads.push(key), disk.get(prefix + key) ?? null),
    async setItem(key, value) {
      if (phone.fails(++phone.writes)) throw new Error('The disk is full.');
      disk.set(prefix + key, value);
    },
  });
  const services = {
    api: {},
    now,
    locale,
    crypto: {
      randomId: () => `id-${++ids}`,
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    storage: store('app:'),
    secrets: store('keychain:'),
    screenTime: createScreenTime(ios.bridge),
    createBilling: () => ({
      ...createFakeBilling(now, 'trial'),
      getEntitlement: async () => ({
        status: 'trial',
        planId: 'yearly',
        endsAt: '2027-01-20T16:00:00.000Z',
      }),
    }),
  };

  const phone = {
    disk,
    ios,
    services,
    time: Date.parse('2027-01-13T16:00:00Z'),
    reads: [],
    writes: 0,
    fails: (_write) => false,
    wait: (minutes) => (phone.time += minutes * 60_000),
    openGame: () => ios.open({ token: 'app:blocks', category: 'category:games' }),

    async launch() {
      const stores = await openStores(services, 'en', shield);
      stores.api.passage.list = async (cell) => samplePassages(cell);
      await stores.lock.sync();
      return stores;
    },

    async setUp(family = {}) {
      const stores = await phone.launch();
      for (const action of setupActions(stores, sampleSession(), family)) await action();
      return stores;
    },
  };
  return phone;
}
