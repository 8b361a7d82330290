import type { Clock } from '../../src/ports/Clock';
import type {
  NotificationAccess,
  NotificationContent,
  NotificationHandler,
  NotificationPermission,
  Notifications,
  NotificationSummary,
  ScheduledNotification,
} from '../../src/ports/Notifications';

/** iOS keeps this many pending notifications and drops the rest silently. */
const SYSTEM_PENDING_LIMIT = 64;

export type ShownNotification = NotificationContent & NotificationSummary;

/** Delivers a pending notification once the clock has passed its time. */
export class FakeNotifications implements Notifications {
  maxPendingCount = 60;
  permission: NotificationPermission = 'granted';
  /** What the patient answers to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  hasExactAlarms = true;
  /** Makes `schedule` and `show` reject. */
  isFailing = false;
  /** Holds back due notifications, as Android does without exact alarms. */
  isDeliveryDelayed = false;
  openedSettings: 'permission' | 'alarms' | undefined;

  private readonly pendingById = new Map<string, ScheduledNotification>();
  private readonly shownById = new Map<string, ShownNotification>();
  private handler: NotificationHandler | undefined;

  constructor(private readonly clock: Clock) {}

  /** Ordered by time. */
  get pending(): ScheduledNotification[] {
    this.deliverDue();
    return this.sortPending();
  }

  /** Ordered by delivery. */
  get shown(): ShownNotification[] {
    this.deliverDue();
    return [...this.shownById.values()];
  }

  async getAccess(): Promise<NotificationAccess> {
    return { permission: this.permission, hasExactAlarms: this.hasExactAlarms };
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
  }

  async openPermissionSettings(): Promise<void> {
    this.openedSettings = 'permission';
  }

  async openAlarmSettings(): Promise<void> {
    this.openedSettings = 'alarms';
  }

  async schedule(notification: ScheduledNotification, isExact: boolean): Promise<void> {
    this.assertAvailable();
    // Android discards an exact trigger without the grant, and raises no error.
    if (isExact && !this.hasExactAlarms) return;
    this.pendingById.set(notification.id, notification);
    this.pending.slice(SYSTEM_PENDING_LIMIT).forEach(({ id }) => this.pendingById.delete(id));
  }

  async show(notification: NotificationContent): Promise<void> {
    this.assertAvailable();
    this.post(notification);
  }

  async listPending(): Promise<NotificationSummary[]> {
    return this.pending;
  }

  async listShown(): Promise<NotificationSummary[]> {
    return this.shown;
  }

  async cancelPending(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  async removeShown(id: string): Promise<void> {
    this.shownById.delete(id);
  }

  setHandler(handler: NotificationHandler): void {
    this.handler = handler;
  }

  /** Delivers the pending notification `id` whatever its time, and sends Android's delivery event. */
  async deliver(id: string): Promise<void> {
    const notification = this.pendingById.get(id);
    if (!notification) throw new Error(`no pending notification has id ${id}`);
    this.pendingById.delete(id);
    this.post(notification);
    await this.handler?.({ type: 'delivered' });
  }

  /** Taps the shown notification `id`, or its action `actionId`. */
  async press(id: string, actionId?: string): Promise<void> {
    const notification = this.shown.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`no shown notification has id ${id}`);
    this.shownById.delete(id);
    const { link, data } = notification;
    await this.handler?.(actionId ? { type: 'action', actionId, link, data } : { type: 'press', link });
  }

  private sortPending(): ScheduledNotification[] {
    return [...this.pendingById.values()].sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  }

  private deliverDue(): void {
    if (this.isDeliveryDelayed) return;
    const now = this.clock.getNow().toISOString();
    for (const notification of this.sortPending().filter(({ at }) => at <= now)) {
      this.pendingById.delete(notification.id);
      this.post(notification);
    }
  }

  private post(notification: ShownNotification): void {
    if (this.permission === 'granted') this.shownById.set(notification.id, notification);
  }

  private assertAvailable(): void {
    if (this.isFailing) throw new Error('FakeNotifications.isFailing is true');
  }
}
