import type { ReadingAttempt } from '@lamplit/core';
import type { KeyValueStore } from '../storage/record';
import { historyRecord } from '../storage/records';
import { createQueue } from '../utils/queue';
import type { SavedStore } from './savedStore';

const PAGE_SIZE = 25;
/** The ledger keeps at least this many attempts, which is what the dashboard shows. */
export const LATEST_ATTEMPTS = 5;

export type History = ReturnType<typeof createHistory>;

/** Keeps the ledger small by moving its oldest attempts to pages, which are read only on demand. */
export function createHistory(storage: KeyValueStore, saved: SavedStore) {
  const inTurn = createQueue();
  const loadPage = (page: number) => historyRecord(storage, page).load();

  async function archivePage(attempts: ReadingAttempt[], page: number) {
    // The page is written first. Until the ledger counts it, it is merely written again.
    await historyRecord(storage, page).save(attempts.slice(-PAGE_SIZE));
    await saved.update('ledger', (ledger) => ({
      ...ledger,
      attempts: ledger.attempts.slice(0, -PAGE_SIZE),
      pageCount: page + 1,
    }));
  }

  return {
    /** Page 0 is the oldest. */
    readPage: async (page: number) => (await loadPage(page)).value ?? [],

    archive: () =>
      inTurn(async () => {
        for (;;) {
          const { attempts, pageCount } = saved.getState().ledger;
          if (attempts.length < PAGE_SIZE + LATEST_ATTEMPTS) return;
          await archivePage(attempts, pageCount);
        }
      }),

    /** Finds the pages again after the ledger that counted them was lost. */
    async recount() {
      let pageCount = 0;
      for (; ; pageCount += 1) {
        const { value, damaged } = await loadPage(pageCount);
        if (!value && !damaged) break;
      }
      await saved.update('ledger', (ledger) => ({ ...ledger, pageCount }));
    },
  };
}
