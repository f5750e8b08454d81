/** The user's operations on the device's saves. None of them needs the network. */

import {
  compareNewestFirst,
  MAX_SAVES_PER_KIND,
  type Save,
  SAVE_KINDS,
  type SaveContent,
  type SaveKind,
} from '@/lib/saves/saveKinds';
import { createUuid } from '@/lib/uuid';
import {
  GUEST_OWNER_ID,
  readRecords,
  removeRecord,
  runTransaction,
  type SaveScope,
  writeRecord,
} from '@/lib/saves/saveStorage';

export interface LocalSaves<Kind extends SaveKind> {
  /** Newest first. */
  saves: Save<Kind>[];
  pendingIds: string[];
  unreadableCount: number;
}

export class SaveLimitError extends Error {
  constructor(kind: SaveKind) {
    super(`The device holds at most ${MAX_SAVES_PER_KIND} ${kind} saves per owner`);
  }
}

export async function listLocalSaves<Kind extends SaveKind>(
  scope: SaveScope<Kind>,
): Promise<LocalSaves<Kind>> {
  const { records, unreadableIds } = await runTransaction(() => readRecords(scope));
  return {
    saves: [...records.values()]
      .flatMap(({ save }) => (save ? [save] : []))
      .sort(compareNewestFirst),
    pendingIds: [...records].filter(([, { status }]) => status === 'pending').map(([id]) => id),
    unreadableCount: unreadableIds.length,
  };
}

/** Replaces the save `id`, or creates one. A deleted `id` gets a new id, as it cannot be reused. */
export function putLocalSave<Kind extends SaveKind>(
  scope: SaveScope<Kind>,
  content: SaveContent<Kind>,
  id?: string,
): Promise<Save<Kind>> {
  return runTransaction(async () => {
    const { records } = await readRecords(scope);
    const previous = id ? records.get(id)?.save : undefined;
    const saveCount = [...records.values()].filter((record) => record.save).length;
    if (!previous && saveCount >= MAX_SAVES_PER_KIND) throw new SaveLimitError(scope.kind);

    // An edit must be later than the version it replaces, even when this clock is behind.
    const time = Math.max(Date.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
    const save = {
      ...content,
      id: previous?.id ?? createUuid(),
      updatedAt: new Date(time).toISOString(),
    };
    await writeRecord(scope, save.id, { status: 'pending', save });
    return save;
  });
}

export function deleteLocalSave(scope: SaveScope<SaveKind>, id: string): Promise<void> {
  return runTransaction(() =>
    scope.ownerId === GUEST_OWNER_ID
      ? removeRecord(scope, id)
      : writeRecord(scope, id, { status: 'deleted' }),
  );
}

/** Moves the guest's saves to an account. Each is written before it is removed. */
export function transferGuestSaves(ownerId: string): Promise<void> {
  return runTransaction(async () => {
    for (const kind of SAVE_KINDS) {
      const guestScope = { ownerId: GUEST_OWNER_ID, kind };
      for (const [id, record] of (await readRecords(guestScope)).records) {
        await writeRecord({ ownerId, kind }, id, record);
        await removeRecord(guestScope, id);
      }
    }
  });
}

/** For sign-out. Unconfirmed changes stay, hidden, until the same account signs in again. */
export function removeSyncedSaves(ownerId: string): Promise<void> {
  return runTransaction(async () => {
    for (const kind of SAVE_KINDS) {
      for (const [id, { status }] of (await readRecords({ ownerId, kind })).records) {
        if (status === 'synced') await removeRecord({ ownerId, kind }, id);
      }
    }
  });
}

/** For account deletion. */
export function removeAllSaves(ownerId: string): Promise<void> {
  return runTransaction(async () => {
    for (const kind of SAVE_KINDS) {
      const { records, unreadableIds } = await readRecords({ ownerId, kind });
      for (const id of [...records.keys(), ...unreadableIds]) {
        await removeRecord({ ownerId, kind }, id);
      }
    }
  });
}
