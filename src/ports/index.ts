import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { Haptics } from './Haptics';
import type { IdGenerator } from './IdGenerator';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkOpener } from './LinkOpener';
import type { Notifications } from './Notifications';

/** Every device service. `index.ts` supplies the adapters and `dev/` supplies the fakes. */
export interface Ports {
  billing: Billing;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  notifications: Notifications;
  DateTimePicker: DateTimePicker;
}
