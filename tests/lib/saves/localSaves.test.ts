import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  deleteLocalSave,
  listLocalSaves,
  putLocalSave,
  removeAllSaves,
  removeSyncedSaves,
  SaveLimitError,
  transferGuestSaves,
} from '@/lib/saves/localSaves';
import { appendNameSuffix, findSaveNameError, normalizeSaveName } from '@/lib/saves/saveName';
import { writeRecord } from '@/lib/saves/saveStorage';
import { createBuildContent, storeBuild } from '@/tests/support/saves';

const GUEST = { ownerId: 'guest', kind: 'skillBuild' } as const;
const ACCOUNT = { ownerId: 'account-1', kind: 'skillBuild' } as const;
const DAMAGED_KEY = 'stallwatch.saves/guest/skillBuild/damaged';

async function listNames(scope) {
  return (await listLocalSaves(scope)).saves.map(({ name }) => name);
}

function createStoredSave(overrides = {}) {
  return { ...createBuildContent(), id: 'stored', updatedAt: '2025-01-01T00:00:00Z', ...overrides };
}

it('replaces a save by id', async () => {
  const { id } = await storeBuild({ name: 'Before' });

  await putLocalSave(GUEST, createBuildContent({ name: 'After' }), id);

  expect(await listNames(GUEST)).toEqual(['After']);
});

it('dates an edit after the version it replaces when the clock is behind', async () => {
  const save = createStoredSave({ updatedAt: '2999-01-01T00:00:00.000500Z' });
  await writeRecord(ACCOUNT, save.id, { status: 'synced', save });

  const edited = await putLocalSave(ACCOUNT, createBuildContent(), save.id);

  expect(edited.updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

it('stores an edit of a deleted save under a new id', async () => {
  const { id } = await storeBuild({}, ACCOUNT.ownerId);
  await deleteLocalSave(ACCOUNT, id);

  const save = await putLocalSave(ACCOUNT, createBuildContent(), id);

  expect(save.id).not.toBe(id);
});

it('refuses a 201st save, also when the writes overlap', async () => {
  const results = await Promise.allSettled(Array.from({ length: 201 }, () => storeBuild()));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([
    { status: 'rejected', reason: expect.any(SaveLimitError) },
  ]);
});

describe.each([
  ['truncated JSON', '{"version":1,"status":"pen'],
  ['null', 'null'],
  ['a newer format', JSON.stringify({ version: 2, status: 'pending', save: createStoredSave() })],
  [
    'a wrong shape',
    JSON.stringify({ version: 1, status: 'pending', save: createStoredSave({ skills: [null] }) }),
  ],
])('a record holding %s', (_, json) => {
  beforeEach(() => AsyncStorage.setItem(DAMAGED_KEY, json));

  it('is counted and hides no other save', async () => {
    await storeBuild({ name: 'Intact' });

    expect(await listLocalSaves(GUEST)).toMatchObject({
      saves: [{ name: 'Intact' }],
      unreadableCount: 1,
    });
  });

  it('survives other writes', async () => {
    await deleteLocalSave(GUEST, (await storeBuild()).id);
    await transferGuestSaves(ACCOUNT.ownerId);

    expect(await AsyncStorage.getItem(DAMAGED_KEY)).toBe(json);
  });
});

it("moves the guest's saves to the account that signs in", async () => {
  await storeBuild({ name: 'Guest build' });

  await transferGuestSaves(ACCOUNT.ownerId);

  expect(await listNames(ACCOUNT)).toEqual(['Guest build']);
  expect(await listNames(GUEST)).toEqual([]);
});

it('keeps only unsynced edits after sign-out', async () => {
  await writeRecord(ACCOUNT, 'stored', { status: 'synced', save: createStoredSave() });
  await storeBuild({ name: 'Unsynced' }, ACCOUNT.ownerId);

  await removeSyncedSaves(ACCOUNT.ownerId);

  expect(await listNames(ACCOUNT)).toEqual(['Unsynced']);
});

it('removes everything of a deleted account and nothing else', async () => {
  await storeBuild({}, ACCOUNT.ownerId);
  await AsyncStorage.setItem('stallwatch.saves/account-1/outfit/damaged', '{');
  const { id } = await storeBuild();

  await removeAllSaves(ACCOUNT.ownerId);

  expect(await AsyncStorage.getAllKeys()).toEqual([`stallwatch.saves/guest/skillBuild/${id}`]);
});

describe('names', () => {
  it('turns pasted line breaks and control characters into single spaces', () => {
    expect(normalizeSaveName(' Spear\r\n\u0000knight ')).toBe('Spear knight');
  });

  it.each([
    ['가'.repeat(40), null],
    ['🗡'.repeat(40), null],
    ['가'.repeat(41), 'tooLong'],
    ['', 'empty'],
  ])('checks the length of %s in characters', (name, expectedError) => {
    expect(findSaveNameError(name)).toBe(expectedError);
  });

  it("keeps a copy's name within the limit", () => {
    expect(appendNameSuffix('🗡'.repeat(40), '(copy)')).toBe(`${'🗡'.repeat(33)} (copy)`);
  });
});
