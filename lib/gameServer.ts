export const GAME_SERVERS = ['RO', 'RoZ'] as const;

export type GameServer = (typeof GAME_SERVERS)[number];
