import type { Reminder, ReminderService } from '@/services/reminders';

interface FakeReminderService extends ReminderService {
  scheduled: Map<string, Reminder>;
  /** Acts as a tap on a notification. */
  emitOpen: (path: string) => void;
}

export function createFakeReminderService({
  isPermissionGranted = true,
  launchPath = null as string | null,
} = {}): FakeReminderService {
  const scheduled = new Map<string, Reminder>();
  const handlers = new Set<(path: string) => void>();
  return {
    scheduled,
    requestPermission: async () => isPermissionGranted,
    schedule: async reminder => void scheduled.set(reminder.id, reminder),
    cancel: async id => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    getLaunchPath: () => launchPath,
    onOpen(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitOpen: path => handlers.forEach(handler => handler(path)),
  };
}
