import {
  attemptSchema,
  cellKey,
  cellSchema,
  childProfileSchema,
  entitlementSchema,
  ledgerSchema,
  lockPolicySchema,
  passageSchema,
  passcodeSchema,
  readingSettingsSchema,
  scheduleBlockSchema,
  sessionSchema,
  type Cell,
} from '@lamplit/core';
import { z } from 'zod';
import { createRecord, type KeyValueStore, type StoredRecord } from './record';

const setupSchema = z.object({
  causeChosen: z.boolean(),
  /** Setup is finished and the lock is on. */
  armed: z.boolean(),
  /** Also beside the passcode. A phone restored from a backup can have this without that. */
  accountId: z.string().nullable(),
});

const accessSchema = z.object({
  mode: z.enum(['child', 'individual']),
  /** Revocation voids every app token, so `regranted` lasts until the apps are picked again. */
  status: z.enum(['granted', 'revoked', 'regranted']),
});

const passagesSchema = z.array(passageSchema);
const attemptsSchema = z.array(attemptSchema);

/** The records that launch reads. None of them grows with use. */
export const launchRecords = (storage: KeyValueStore, secrets: KeyValueStore) => ({
  passcode: createRecord(secrets, 'passcode', passcodeSchema),
  session: createRecord(secrets, 'session', sessionSchema),
  setup: createRecord(storage, 'setup', setupSchema),
  profile: createRecord(storage, 'profile', childProfileSchema),
  entitlement: createRecord(storage, 'entitlement', entitlementSchema),
  access: createRecord(storage, 'access', accessSchema),
  policy: createRecord(storage, 'policy', lockPolicySchema),
  schedule: createRecord(storage, 'schedule', z.array(scheduleBlockSchema)),
  settings: createRecord(storage, 'settings', readingSettingsSchema),
  ledger: createRecord(storage, 'ledger', ledgerSchema),
  familyPassages: createRecord(storage, 'familyPassages', passagesSchema),
  /** The cell that is dealt from while the profile's own has not been downloaded. */
  stockedCell: createRecord(storage, 'stockedCell', cellSchema),
});

type LaunchRecords = ReturnType<typeof launchRecords>;
export type RecordName = keyof LaunchRecords;
export type Stored<Name extends RecordName> =
  LaunchRecords[Name] extends StoredRecord<infer T> ? T : never;

export const cellRecord = (storage: KeyValueStore, cell: Cell) =>
  createRecord(storage, `passages.${cellKey(cell)}`, passagesSchema);

export const historyRecord = (storage: KeyValueStore, page: number) =>
  createRecord(storage, `history.${page}`, attemptsSchema);
