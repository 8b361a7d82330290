import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { Haptics } from './Haptics';
import type { IdGenerator } from './IdGenerator';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkOpener } from './LinkOpener';
import type { Notifications } from './Notifications';
import type { Calendar } from './Calendar';
import type { TestInfo } from './TestInfo';
import type { FileSharing } from './FileSharing';
import type { PdfPrinter } from './PdfPrinter';
import type { SecretStore } from './SecretStore';
import type { Cipher } from './Cipher';
import type { RemoteStorage } from './RemoteStorage';
import type { HealthPlatform } from './HealthPlatform';
import type { WidgetHost } from './WidgetHost';
import type { WatchConnection } from './WatchConnection';
import type { HtmlPreview } from './HtmlPreview';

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
