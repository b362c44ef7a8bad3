export interface Reminder {
  /** Scheduling the same id again replaces the reminder. */
  id: string;
  title: string;
  body: string;
  time: Date;
  /** The link path that a tap opens, such as `quiz`. */
  path: string;
}

/** Local notifications, which need no server. */
export interface ReminderService {
  requestPermission(): Promise<boolean>;
  /** Defined where reminders are inexact until the member allows exact alarms in Settings. */
  openExactAlarmSettings?: () => Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The path of the notification whose tap started the app, or null. */
  getLaunchPath(): string | null;
  /** Calls `handler` with the path of each tapped notification. Returns the unsubscriber. */
  onOpen(handler: (path: string) => void): () => void;
}
