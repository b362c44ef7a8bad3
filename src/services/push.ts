export interface PushService {
  /** Asks for permission if needed. Resolves to the device token, or to null without one. */
  register(): Promise<string | null>;
  /** Calls `handler` when a notification arrives in the foreground. Returns the unsubscriber. */
  onReceive(handler: () => void): () => void;
}
