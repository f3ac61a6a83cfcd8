export interface WeeklyNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds of the first delivery. Must be in the future. */
  firstDeliveryMs: number;
}

export interface NotificationScheduler {
  /** Prompts if the system allows it. Resolves to whether notifications can be shown. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces any pending notification with the same id. */
  scheduleWeekly(notification: WeeklyNotification): Promise<void>;
  /** Cancels every pending notification except those in keptIds. */
  cancelPending(keptIds?: readonly string[]): Promise<void>;
  dismissDisplayed(): Promise<void>;
}
