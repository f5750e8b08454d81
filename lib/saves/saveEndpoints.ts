import { type ApiClient, unwrapResponse } from '@/lib/api/client';
import type { Page } from '@/lib/api/paging';
import type { Save, SaveKind } from '@/lib/saves/saveKinds';

const PAGE_SIZE = 100;

export interface SaveEndpoints<Kind extends SaveKind> {
  listSaves(cursor: string | undefined): Promise<Page<Save<Kind>>>;
  /** Resolves to the version that the server kept. */
  putSave(save: Save<Kind>): Promise<Save<Kind>>;
  deleteSave(id: string): Promise<unknown>;
}

export function createSaveEndpoints(
  api: ApiClient,
  signal: AbortSignal,
): { [Kind in SaveKind]: SaveEndpoints<Kind> } {
  const selectPage = (cursor?: string) => ({
    params: { query: { cursor, limit: PAGE_SIZE } },
    signal,
  });
  const selectSave = (id: string) => ({ params: { path: { save_id: id } }, signal });
  return {
    skillBuild: {
      listSaves: (cursor) => unwrapResponse(api.GET('/skill-builds', selectPage(cursor))),
      putSave: (body) =>
        unwrapResponse(api.PUT('/skill-builds/{save_id}', { ...selectSave(body.id), body })),
      deleteSave: (id) => unwrapResponse(api.DELETE('/skill-builds/{save_id}', selectSave(id))),
    },
    outfit: {
      listSaves: (cursor) => unwrapResponse(api.GET('/outfits', selectPage(cursor))),
      putSave: (body) =>
        unwrapResponse(api.PUT('/outfits/{save_id}', { ...selectSave(body.id), body })),
      deleteSave: (id) => unwrapResponse(api.DELETE('/outfits/{save_id}', selectSave(id))),
    },
  };
}
