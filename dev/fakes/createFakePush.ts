import type { Push, PushMessage } from '../../src/services/push';
import type { FakeSettings } from '../fakeSettings';

interface FakePush extends Push {
  deliverMessage(message: PushMessage): void;
}

export function createFakePush(settings: FakeSettings): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  const pushToken = `dev-push:${Math.random().toString(36).slice(2)}`;

  return {
    requestPermission: async () => (settings.isPushDenied ? 'denied' : 'granted'),
    register: async () => (settings.isPushDenied ? { status: 'unavailable' } : { status: 'registered', pushToken }),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverMessage(message) {
      if (!settings.isPushDenied) listeners.forEach((listener) => listener(message));
    },
  };
}
