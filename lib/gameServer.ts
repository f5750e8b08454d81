export const GAME_SERVERS = ['RO', 'RoZ'] as const;

export type GameServer = (typeof GAME_SERVERS)[number];

/** Returns undefined for text that names no server, as a deep link's can. */
export function parseGameServer(text: string): GameServer | undefined {
  return GAME_SERVERS.find((server) => server === text);
}
