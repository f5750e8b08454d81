import { getPorts } from '@/dev/ports';

const ports = getPorts(Number(process.env.E2E_PORT));
const getUrl = (port: number) => `http://127.0.0.1:${port}`;

export const APP_URL = getUrl(ports.expo);
export const API_URL = getUrl(ports.api);
export const STALL_SITE_URL = getUrl(ports.stallSite);
export const PUSH_RELAY_URL = getUrl(ports.pushRelay);
export const MAILBOX_URL = getUrl(ports.mailbox);
