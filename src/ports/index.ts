import type { Billing } from './Billing';
import type { Calendar } from './Calendar';
import type { Cipher } from './Cipher';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { HealthPlatform } from './HealthPlatform';
import type { HtmlPreview } from './HtmlPreview';
import type { IdGenerator } from './IdGenerator';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkOpener } from './LinkOpener';
import type { Notifications } from './Notifications';
import type { PdfPrinter } from './PdfPrinter';
import type { RemoteStorage } from './RemoteStorage';
import type { SecretStore } from './SecretStore';
import type { TestInfo } from './TestInfo';
import type { WatchConnection } from './WatchConnection';
import type { WidgetHost } from './WidgetHost';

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
  calendar: Calendar;
  testInfo: TestInfo;
  fileSharing: FileSharing;
  pdfPrinter: PdfPrinter;
  secretStore: SecretStore;
  cipher: Cipher;
  remoteStorage: RemoteStorage;
  healthPlatform: HealthPlatform;
  widgetHost: WidgetHost;
  watchConnection: WatchConnection;
  DateTimePicker: DateTimePicker;
  HtmlPreview: HtmlPreview;
}
