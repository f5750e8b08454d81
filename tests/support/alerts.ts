import type { AlertEvent, AlertRule } from '@/lib/alerts/types';
import { createEmitter } from '@/lib/emitter';
import type { PushGateway, PushMessage, PushPermission } from '@/lib/services/pushGateway';
import { TEST_USER_ID } from '@/tests/support/renderScreen';

export function buildRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return {
    id: 'rule-1',
    userId: TEST_USER_ID,
    type: 'listing',
    keyword: 'Poring Card',
    server: 'RoZ',
    itemId: null,
    maxPrice: null,
    minRefine: null,
    minDiscountPercent: null,
    icon: null,
    category: null,
    enabled: true,
    lastFiredAt: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<AlertEvent> = {}): AlertEvent {
  return {
    id: 'event-1',
    ruleId: 'rule-1',
    userId: TEST_USER_ID,
    kind: 'listing',
    server: 'RoZ',
    refType: 'listing',
    refId: 'target-1',
    icon: null,
    category: null,
    title: 'Poring Card',
    body: '400,000 z · prontera',
    createdAt: '2026-01-01T00:00:00Z',
    read: false,
    ...overrides,
  };
}

export function createPushGateway(permission: PushPermission = 'granted') {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();
  const pushGateway = {
    requestPermission: jest.fn(async () => permission),
    getToken: async () => 'push-token',
    onMessage: messages.subscribe,
    onOpen: taps.subscribe,
  } satisfies PushGateway;
  return { pushGateway, emitMessage: messages.emit, emitTap: taps.emit };
}
