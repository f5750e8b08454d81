/** Development services listen on consecutive ports, so Expo's port determines the others. */

export const DEFAULT_EXPO_PORT = 8081;

export type Ports = ReturnType<typeof getPorts>;

export function getPorts(expoPort: number) {
  return {
    expo: expoPort,
    api: expoPort + 1,
    pushReceive: expoPort + 2,
    pushRelay: expoPort + 3,
    stallSite: expoPort + 4,
    smtp: expoPort + 5,
    mailbox: expoPort + 6,
  };
}
