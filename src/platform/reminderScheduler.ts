export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationData {
  applianceId: string;
}

/** Local notifications. `title` and `body` are plain text. */
export interface ReminderScheduler {
  /** Replaces any notification with the same `id`. Rejects when timestamp `fireAt` has passed. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<void>;
  /** Also removes a delivered notification. Never follow it with `schedule` for the same `id`. */
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  cancelAll(): Promise<void>;
  /** The ids of notifications that have not been delivered yet. */
  getScheduledIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports one press per notification id, including one that arrived before the subscription. */
  subscribeToPress(listener: (data: NotificationData) => void): () => void;
}
