import { EMPTY_LEDGER } from '@lamplit/core';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/types';
import type { StoredRecord } from '../storage/record';
import { launchRecords, type RecordName, type Stored } from '../storage/records';
import { createQueue } from '../utils/queue';

type AlwaysThere = 'setup' | 'ledger' | 'familyPassages';
export type Saved = {
  [Name in RecordName]: Stored<Name> | (Name extends AlwaysThere ? never : null);
};

const NOTHING_SAVED: Saved = {
  passcode: null,
  session: null,
  setup: { causeChosen: false, armed: false, accountId: null },
  profile: null,
  entitlement: null,
  access: null,
  policy: null,
  schedule: null,
  settings: null,
  ledger: EMPTY_LEDGER,
  familyPassages: [],
  stockedCell: null,
};

// An unreadable setup record must not read as a phone that was never locked.
const IF_DAMAGED: Saved = {
  ...NOTHING_SAVED,
  setup: { causeChosen: true, armed: true, accountId: null },
};

export type SavedStore = Awaited<ReturnType<typeof openSavedStore>>;

/** What the phone has stored. A change shows here only once it is written. */
export async function openSavedStore({ storage, secrets }: Pick<Services, 'storage' | 'secrets'>) {
  const records: Record<RecordName, StoredRecord<unknown>> = launchRecords(storage, secrets);
  const inTurn = createQueue();
  const store = createStore(() => ({ ...NOTHING_SAVED, damaged: [] as RecordName[] }));

  await Promise.all(
    (Object.keys(records) as RecordName[]).map(async (name) => {
      const { value, damaged } = await records[name].load();
      if (value !== null) store.setState({ [name]: value });
      if (damaged) {
        store.setState((state) => ({
          [name]: IF_DAMAGED[name],
          damaged: [...state.damaged, name],
        }));
      }
    }),
  );

  const update = <Name extends RecordName>(
    name: Name,
    change: (value: Saved[Name]) => Saved[Name],
  ) =>
    inTurn(async () => {
      const state: Saved = store.getState();
      const next = change(state[name]);
      if (JSON.stringify(next) === JSON.stringify(state[name])) return;
      await records[name].save(next);
      store.setState({ [name]: next });
    });

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    update,
    set: <Name extends RecordName>(name: Name, value: Saved[Name]) => update(name, () => value),
    /** The passcode goes last, so that it guards whatever an interruption leaves behind. */
    erase: () =>
      inTurn(async () => {
        await records.session.save(null);
        await storage.clear();
        await records.passcode.save(null);
        store.setState({ ...NOTHING_SAVED, damaged: [] });
      }),
  };
}
