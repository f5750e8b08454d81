import { ApiError } from '@/lib/api/errors';
import { deleteLocalSave, listLocalSaves, putLocalSave } from '@/lib/saves/localSaves';
import type { SkillBuild } from '@/lib/saves/saveKinds';
import { syncSaves } from '@/lib/saves/saveSync';
import { createBuildContent, storeBuild } from '@/tests/support/saves';

const SCOPE = { ownerId: 'account-1', kind: 'skillBuild' } as const;
const PAST = '2020-01-01T00:00:00Z';
const FUTURE = '2999-01-01T00:00:00Z';

/** Follows the server's contract, with one save a page. */
function createFakeServer() {
  const server = {
    saves: new Map<string, SkillBuild>(),
    deletedIds: new Set<string>(),
    capacity: 200,
    listSaves: jest.fn(async (cursor = '0') => {
      const nextIndex = Number(cursor) + 1;
      const items = [...server.saves.values()].slice(nextIndex - 1, nextIndex);
      return { items, nextCursor: nextIndex < server.saves.size ? String(nextIndex) : null };
    }),
    putSave: jest.fn(async (save: SkillBuild) => {
      const stored = server.saves.get(save.id);
      if (server.deletedIds.has(save.id)) throw new ApiError(409, { code: 'save_deleted' });
      if (!stored && server.saves.size >= server.capacity) {
        throw new ApiError(409, { code: 'save_limit_reached' });
      }
      if (stored && Date.parse(stored.updatedAt) > Date.parse(save.updatedAt)) return stored;
      server.saves.set(save.id, save);
      return save;
    }),
    deleteSave: jest.fn(async (id: string) => {
      server.saves.delete(id);
      server.deletedIds.add(id);
    }),
  };
  return server;
}

let server: ReturnType<typeof createFakeServer>;

beforeEach(() => {
  server = createFakeServer();
});

function runSync(signal = new AbortController().signal) {
  return syncSaves({ scope: SCOPE, endpoints: server, signal });
}

function storeOnServer(id, name, updatedAt = PAST) {
  server.saves.set(id, { ...createBuildContent({ name }), id, updatedAt });
}

function editOnDevice(id, name) {
  return putLocalSave(SCOPE, createBuildContent({ name }), id);
}

async function listNames() {
  return {
    device: (await listLocalSaves(SCOPE)).saves.map(({ name }) => name).sort(),
    server: [...server.saves.values()].map(({ name }) => name).sort(),
  };
}

async function createSyncedSave() {
  storeOnServer('shared', 'Original');
  await runSync();
}

it('merges the saves of both sides across pages', async () => {
  storeOnServer('a', 'A');
  storeOnServer('b', 'B');
  await storeBuild({ name: 'C' }, SCOPE.ownerId);

  await runSync();

  expect(await listNames()).toEqual({ device: ['A', 'B', 'C'], server: ['A', 'B', 'C'] });
});

it('uploads a change only once', async () => {
  await storeBuild({}, SCOPE.ownerId);

  await runSync();
  await runSync();

  expect(server.putSave).toHaveBeenCalledTimes(1);
});

it("downloads another device's edit", async () => {
  await createSyncedSave();
  storeOnServer('shared', 'Remote', FUTURE);

  await runSync();

  expect((await listNames()).device).toEqual(['Remote']);
});

it.each([
  ['2021-01-01T00:00:00Z', 'Local'],
  [FUTURE, 'Remote'],
])('keeps the later edit when the remote one is dated %s', async (remoteTime, expectedName) => {
  await createSyncedSave();
  await editOnDevice('shared', 'Local');
  storeOnServer('shared', 'Remote', remoteTime);

  await runSync();

  expect(await listNames()).toEqual({ device: [expectedName], server: [expectedName] });
});

it('deletes on the server what the device deleted, even after a later remote edit', async () => {
  await createSyncedSave();
  await deleteLocalSave(SCOPE, 'shared');
  storeOnServer('shared', 'Remote', FUTURE);

  await runSync();

  expect(await listNames()).toEqual({ device: [], server: [] });
});

it.each([true, false])('removes a remotely deleted save (edited here: %s)', async (isEdited) => {
  await createSyncedSave();
  await server.deleteSave('shared');
  if (isEdited) await editOnDevice('shared', 'Local');

  await runSync();

  expect(await listNames()).toEqual({ device: [], server: [] });
});

it('restores a save that the server lost without a tombstone', async () => {
  await createSyncedSave();
  server.saves.clear();

  await runSync();

  expect(await listNames()).toEqual({ device: ['Original'], server: ['Original'] });
});

it('keeps an edit pending when its upload fails', async () => {
  const { id } = await storeBuild({}, SCOPE.ownerId);
  server.putSave.mockRejectedValueOnce(new ApiError(0, { code: 'network' }));

  await expect(runSync()).rejects.toMatchObject({ code: 'network' });

  expect((await listLocalSaves(SCOPE)).pendingIds).toEqual([id]);
});

it('keeps an edit made while the previous version was uploading', async () => {
  const { id } = await storeBuild({ name: 'First' }, SCOPE.ownerId);
  server.putSave.mockImplementationOnce(async (save) => {
    await editOnDevice(id, 'Second');
    return save;
  });

  await runSync();

  expect(await listLocalSaves(SCOPE)).toMatchObject({
    saves: [{ name: 'Second' }],
    pendingIds: [id],
  });
});

it('keeps a save on the device when the account is full', async () => {
  server.capacity = 0;
  await storeBuild({ name: 'Extra' }, SCOPE.ownerId);

  expect(await runSync()).toEqual({ isAccountFull: true });
  expect((await listNames()).device).toEqual(['Extra']);
});

it('uploads the other saves when the server rejects one', async () => {
  await storeBuild({ name: 'Rejected' }, SCOPE.ownerId);
  await storeBuild({ name: 'Accepted' }, SCOPE.ownerId);
  server.putSave.mockRejectedValueOnce(new ApiError(422, { code: 'validation_error' }));

  await runSync();

  expect(await listNames()).toEqual({ device: ['Accepted', 'Rejected'], server: ['Accepted'] });
});

it('stores nothing that arrives after the session ended', async () => {
  storeOnServer('a', 'A');
  const session = new AbortController();

  const sync = runSync(session.signal);
  session.abort();

  await expect(sync).rejects.toThrow('aborted');
  expect((await listNames()).device).toEqual([]);
});
