/** Saves on the device. Each has its own storage key, so a damaged one cannot affect another. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { isObject, isSave, type Save, type SaveKind } from '@/lib/saves/saveKinds';

export const GUEST_OWNER_ID = 'guest';
const FORMAT_VERSION = 1;

/** One owner's saves of one kind. `ownerId` is an account id or `GUEST_OWNER_ID`. */
export interface SaveScope<Kind extends SaveKind> {
  ownerId: string;
  kind: Kind;
}

/** `pending` is an edit and `deleted` a deletion that the server has not confirmed. */
export type SaveRecord<Kind extends SaveKind> =
  { status: 'synced' | 'pending'; save: Save<Kind> } | { status: 'deleted'; save?: never };

export interface StoredSaves<Kind extends SaveKind> {
  records: Map<string, SaveRecord<Kind>>;
  unreadableIds: string[];
}

let lastTransaction: Promise<unknown> = Promise.resolve();

/** Runs read-modify-write sequences one at a time. `task` must not call this function. */
export function runTransaction<Result>(task: () => Promise<Result>): Promise<Result> {
  const transaction = lastTransaction.then(task, task);
  lastTransaction = transaction;
  return transaction;
}

function getKeyPrefix({ ownerId, kind }: SaveScope<SaveKind>): string {
  return `stallwatch.saves/${ownerId}/${kind}/`;
}

function parseRecord<Kind extends SaveKind>(
  kind: Kind,
  json: string | null,
): SaveRecord<Kind> | undefined {
  let value: unknown;
  try {
    value = JSON.parse(json ?? 'null');
  } catch {
    return undefined;
  }
  if (!isObject(value) || value.version !== FORMAT_VERSION) return undefined;
  const { status, save } = value;
  if (status === 'deleted') return { status };
  const hasSave = status === 'synced' || status === 'pending';
  return hasSave && isSave(kind, save) ? { status, save } : undefined;
}

export async function readRecord<Kind extends SaveKind>(
  scope: SaveScope<Kind>,
  id: string,
): Promise<SaveRecord<Kind> | undefined> {
  return parseRecord(scope.kind, await AsyncStorage.getItem(getKeyPrefix(scope) + id));
}

/** An unreadable record stays in storage, since a newer app version may have written it. */
export async function readRecords<Kind extends SaveKind>(
  scope: SaveScope<Kind>,
): Promise<StoredSaves<Kind>> {
  const prefix = getKeyPrefix(scope);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored: StoredSaves<Kind> = { records: new Map(), unreadableIds: [] };
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    const id = key.slice(prefix.length);
    const record = parseRecord(scope.kind, json);
    if (record) stored.records.set(id, record);
    else stored.unreadableIds.push(id);
  }
  return stored;
}

export function writeRecord<Kind extends SaveKind>(
  scope: SaveScope<Kind>,
  id: string,
  record: SaveRecord<Kind>,
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, ...record });
  return AsyncStorage.setItem(getKeyPrefix(scope) + id, json);
}

export function removeRecord(scope: SaveScope<SaveKind>, id: string): Promise<void> {
  return AsyncStorage.removeItem(getKeyPrefix(scope) + id);
}
