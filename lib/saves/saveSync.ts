/** Merges one kind of an account's saves between the device and the server. */

import { hasErrorCode } from '@/lib/api/errors';
import type { SaveEndpoints } from '@/lib/saves/saveEndpoints';
import type { Save, SaveKind } from '@/lib/saves/saveKinds';
import {
  readRecord,
  readRecords,
  removeRecord,
  runTransaction,
  writeRecord,
  type SaveScope,
} from '@/lib/saves/saveStorage';

interface SyncContext<Kind extends SaveKind> {
  scope: SaveScope<Kind>;
  endpoints: SaveEndpoints<Kind>;
  /** Aborted when the session ends or a newer sync starts. */
  signal: AbortSignal;
}

export interface SyncResult {
  /** True when the account had no capacity for a save, which stays pending on the device. */
  isAccountFull: boolean;
}

/** A reply that arrives after sign-out or account deletion must not be stored. */
function commitUnlessAborted(signal: AbortSignal, commit: () => Promise<void>): Promise<void> {
  return runTransaction(async () => {
    if (signal.aborted) throw new Error('The save sync was aborted');
    await commit();
  });
}

/** Stores the server's saves where the device has no unconfirmed change. Returns their ids. */
async function downloadSaves<Kind extends SaveKind>(context: SyncContext<Kind>) {
  const { scope, endpoints, signal } = context;
  const saves: Save<Kind>[] = [];
  let cursor: string | undefined;
  do {
    const page = await endpoints.listSaves(cursor);
    saves.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  await commitUnlessAborted(signal, async () => {
    const { records } = await readRecords(scope);
    for (const save of saves) {
      const record = records.get(save.id);
      if (!record || (record.status === 'synced' && record.save.updatedAt !== save.updatedAt)) {
        await writeRecord(scope, save.id, { status: 'synced', save });
      }
    }
  });
  return new Set(saves.map(({ id }) => id));
}

async function uploadSave<Kind extends SaveKind>(context: SyncContext<Kind>, save: Save<Kind>) {
  const { scope, endpoints, signal } = context;
  try {
    const keptSave = await endpoints.putSave(save);
    await commitUnlessAborted(signal, async () => {
      // The user may have edited or deleted the save while the request was in flight.
      const current = await readRecord(scope, save.id);
      if (current?.save?.updatedAt !== save.updatedAt) return;
      await writeRecord(scope, save.id, { status: 'synced', save: keptSave });
    });
  } catch (error) {
    if (!hasErrorCode(error, 'save_deleted')) throw error;
    await commitUnlessAborted(signal, () => removeRecord(scope, save.id));
  }
}

export async function syncSaves<Kind extends SaveKind>(
  context: SyncContext<Kind>,
): Promise<SyncResult> {
  const { scope, endpoints, signal } = context;
  const remoteIds = await downloadSaves(context);
  const { records } = await runTransaction(() => readRecords(scope));

  // Deletions go first, because they free capacity for the uploads.
  for (const [id, { status }] of records) {
    if (status !== 'deleted') continue;
    await endpoints.deleteSave(id);
    await commitUnlessAborted(signal, () => removeRecord(scope, id));
  }

  let isAccountFull = false;
  for (const [id, { status, save }] of records) {
    // A synced save that the server omits is uploaded too: only a tombstone may remove it.
    if (!save || (status === 'synced' && remoteIds.has(id))) continue;
    try {
      await uploadSave(context, save);
    } catch (error) {
      // One refused save stays pending and does not block the others.
      if (hasErrorCode(error, 'save_limit_reached')) isAccountFull = true;
      else if (!hasErrorCode(error, 'validation_error')) throw error;
    }
  }
  return { isAccountFull };
}
