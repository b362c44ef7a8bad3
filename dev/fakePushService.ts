import type { PushService } from '@/services/push';

interface FakePushService extends PushService {
  /** The token of each registration so far. */
  registrations: string[];
  emitNotification: () => void;
}

export function createFakePushService({ isPermissionGranted = true } = {}): FakePushService {
  const handlers = new Set<() => void>();
  const registrations: string[] = [];
  const token = `fake-push-${Math.random().toString(36).slice(2)}`;

  return {
    registrations,
    register() {
      if (isPermissionGranted) registrations.push(token);
      return Promise.resolve(isPermissionGranted ? token : null);
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitNotification: () => handlers.forEach(handler => handler()),
  };
}
