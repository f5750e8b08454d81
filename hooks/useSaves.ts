/** Skill builds and outfits. Screens read and write the device; `useSaveSync` follows behind. */

import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { getAccountQueryKey } from '@/hooks/useAccountScope';
import { useApi } from '@/hooks/useServices';
import { t } from '@/lib/i18n';
import {
  deleteLocalSave,
  listLocalSaves,
  putLocalSave,
  removeAllSaves,
  removeSyncedSaves,
  transferGuestSaves,
  type LocalSaves,
} from '@/lib/saves/localSaves';
import { createSaveEndpoints } from '@/lib/saves/saveEndpoints';
import type { Save, SaveContent, SaveKind } from '@/lib/saves/saveKinds';
import { appendNameSuffix } from '@/lib/saves/saveName';
import { GUEST_OWNER_ID, type SaveScope } from '@/lib/saves/saveStorage';
import { syncSaves, type SyncResult } from '@/lib/saves/saveSync';
import { sessionEndEmitter, useUserId } from '@/stores/session';

const SYNC_RETRY_INTERVAL_MS = 30_000;
// The device's storage is the only copy worth keeping.
const UNCACHED = { gcTime: 0, meta: { persist: false } };

const getListKey = (userId: string | null, kind: SaveKind) =>
  [...getAccountQueryKey(userId), 'saves', kind] as const;
const getSyncKey = (userId: string | null, kind: SaveKind) =>
  [...getAccountQueryKey(userId), 'saveSync', kind] as const;

function getScope<Kind extends SaveKind>(userId: string | null, kind: Kind): SaveScope<Kind> {
  return { ownerId: userId ?? GUEST_OWNER_ID, kind };
}

export function useSaves<Kind extends SaveKind>(kind: Kind): UseQueryResult<LocalSaves<Kind>> {
  const userId = useUserId();
  return useQuery({
    queryKey: getListKey(userId, kind),
    queryFn: async () => {
      if (userId) await transferGuestSaves(userId);
      return listLocalSaves(getScope(userId, kind));
    },
    ...UNCACHED,
  });
}

/**
 * Reads a save once, for an editor to start from; the data is null when `id` names none. A later
 * sync or sign-out does not change the result, so neither can discard the editor's draft.
 */
export function useInitialSave<Kind extends SaveKind>(
  kind: Kind,
  id: string | undefined,
): UseQueryResult<Save<Kind> | null> {
  const userId = useUserId();
  // An editor that mounts again for another account must not find the previous one's result.
  const editorId = useId();
  return useQuery({
    queryKey: ['initialSave', editorId, kind, id],
    queryFn: async () => {
      const { saves } = await listLocalSaves(getScope(userId, kind));
      return saves.find((save) => save.id === id) ?? null;
    },
    initialData: id ? undefined : null,
    staleTime: 'static',
    ...UNCACHED,
  });
}

export interface SaveActions<Kind extends SaveKind> {
  /** Creates a save, or replaces the save `id`. Keep the result's id, which can be a new one. */
  putSave(content: SaveContent<Kind>, id?: string): Promise<Save<Kind>>;
  renameSave(save: Save<Kind>, name: string): Promise<Save<Kind>>;
  duplicateSave(save: Save<Kind>): Promise<Save<Kind>>;
  deleteSave(id: string): Promise<void>;
}

export function useSaveActions<Kind extends SaveKind>(kind: Kind): SaveActions<Kind> {
  const userId = useUserId();
  const queryClient = useQueryClient();
  const scope = getScope(userId, kind);

  async function publishChange<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    await queryClient.invalidateQueries({ queryKey: getListKey(userId, kind) });
    // Invalidation alone would join a first sync that is in flight and has missed this change.
    await queryClient.cancelQueries({ queryKey: getSyncKey(userId, kind) });
    void queryClient.invalidateQueries({ queryKey: getSyncKey(userId, kind) });
    return result;
  }

  const putSave = (content: SaveContent<Kind>, id?: string) =>
    publishChange(putLocalSave(scope, content, id));
  return {
    putSave,
    renameSave: (save, name) => putSave({ ...save, name }, save.id),
    duplicateSave: (save) =>
      putSave({ ...save, name: appendNameSuffix(save.name, t('saves.copySuffix')) }),
    deleteSave: (id) => publishChange(deleteLocalSave(scope, id)),
  };
}

/** Syncs while signed in: on mount, after a change, on return to the app and after a failure. */
export function useSaveSync(kind: SaveKind): UseQueryResult<SyncResult> {
  const api = useApi();
  const userId = useUserId();
  const queryClient = useQueryClient();

  async function runSync<Kind extends SaveKind>(scope: SaveScope<Kind>, signal: AbortSignal) {
    try {
      await transferGuestSaves(scope.ownerId);
      const endpoints = createSaveEndpoints(api, signal)[scope.kind];
      return await syncSaves({ scope, endpoints, signal });
    } finally {
      void queryClient.invalidateQueries({ queryKey: getListKey(userId, kind) });
    }
  }

  return useQuery({
    queryKey: getSyncKey(userId, kind),
    queryFn: userId ? ({ signal }) => runSync(getScope(userId, kind), signal) : skipToken,
    refetchInterval: ({ state }) => state.status === 'error' && SYNC_RETRY_INTERVAL_MS,
    ...UNCACHED,
  });
}

/** Keeps both kinds in sync, and clears an account's saves from the device when it leaves. */
export function useSaveLifecycle(): void {
  useSaveSync('skillBuild');
  useSaveSync('outfit');

  useEffect(
    () =>
      sessionEndEmitter.subscribe(({ userId, reason }) => {
        void (reason === 'deleted' ? removeAllSaves(userId) : removeSyncedSaves(userId));
      }),
    [],
  );
}
