import { ApiError } from '../api';
import { StorageError } from '../storage/record';

/** For upkeep that nobody waits on and that runs again later. Only a bug gets through. */
export async function unattended(task: Promise<unknown>): Promise<void> {
  try {
    await task;
  } catch (error) {
    if (!(error instanceof StorageError || error instanceof ApiError)) throw error;
  }
}
