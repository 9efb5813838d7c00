import {
  cellSchema,
  choosePassage,
  FAMILY_PASSAGE,
  type Cell,
  type Language,
  type Passage,
} from '@lamplit/core';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api';
import type { KeyValueStore } from '../storage/record';
import { cellRecord } from '../storage/records';
import { upsert, without } from '../utils/byId';
import { createQueue } from '../utils/queue';
import { Refusal } from './refusal';
import type { SavedStore } from './savedStore';

/** The passages that this phone can deal with no network, and their meanings in its own language. */
export function createShelfStore(
  storage: KeyValueStore,
  saved: SavedStore,
  api: Api,
  phoneLanguage: Language,
) {
  const store = createStore(() => ({ passages: [] as Passage[], meanings: [] as Passage[] }));
  const inTurn = createQueue();

  const read = async (cell: Cell | null | undefined) =>
    cell ? (await cellRecord(storage, cell).load()).value : null;

  /** A new faith, language or level keeps the old passages until its own are on the phone. */
  const restock = () =>
    inTurn(async () => {
      const { profile, stockedCell } = saved.getState();
      const passages = (await read(profile)) ?? (await read(stockedCell)) ?? [];
      const [first] = passages;
      const translated = first && first.language !== phoneLanguage;
      const meanings = translated ? await read({ ...first, language: phoneLanguage }) : null;
      store.setState({ passages, meanings: meanings ?? [] });
      if (first) await saved.set('stockedCell', cellSchema.parse(first));
    });

  /** The dealt passage stays, through retries and restarts, until it is read or swapped. */
  async function deal({ swap }: { swap: boolean }): Promise<Passage | null> {
    const { ledger, familyPassages } = saved.getState();
    const all = [...store.getState().passages, ...familyPassages];
    const held = all.find(({ id }) => id === ledger.deal?.passageId);
    if (held && !swap) return held;

    const next = choosePassage(all, ledger.recentPassageIds);
    if (next) await hold(next);
    return next ?? null;
  }

  const hold = ({ id }: Passage) =>
    saved.update('ledger', (ledger) => ({ ...ledger, deal: { passageId: id, fails: 0 } }));

  return {
    ...store,
    restock,
    deal,

    async download(cell: Cell) {
      const passages = await api.passage.list(cell);
      await inTurn(async () => {
        // Every launch downloads, and nearly always finds what the phone already has.
        const record = cellRecord(storage, cell);
        const { value } = await record.load();
        if (JSON.stringify(value) !== JSON.stringify(passages)) await record.save(passages);
      });
      await restock();
      return passages.length;
    },

    async saveFamilyPassage(passage: Passage) {
      await saved.update('familyPassages', (passages) => {
        const next = upsert(passages, passage);
        if (next.length > FAMILY_PASSAGE.maxCount) throw new Refusal('tooManyPassages');
        return next;
      });
      // This week's verse should not wait for its turn among thirty others.
      await hold(passage);
    },

    deleteFamilyPassage: (id: string) =>
      saved.update('familyPassages', (passages) => without(passages, id)),
  };
}
