import { Platform } from 'react-native';

import { BundledTestInfo } from '../src/adapters/BundledTestInfo';
import { SystemClock } from '../src/adapters/SystemClock';
import { SystemDateTimePicker } from '../src/adapters/SystemDateTimePicker';
import { WebViewHtmlPreview } from '../src/adapters/WebViewHtmlPreview';
import { storeSubscriptionValue } from '../src/services/entitlement.service';
import { registerHandlers } from '../src/services/registerHandlers';
import { findRuntime } from '../src/services/runtime';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { BrowserFileSharing } from './browser/BrowserFileSharing';
import { BrowserHtmlPreview } from './browser/BrowserHtmlPreview';
import { BrowserPdfPrinter } from './browser/BrowserPdfPrinter';
import { LocalStorageKeyValueStore } from './browser/LocalStorageKeyValueStore';
import { createFakePorts, type FakePorts } from './fakes';
import { InMemoryKeyValueStore } from './fakes/InMemoryKeyValueStore';
import type { PreviewOptions } from './previewOptions';
import { loadScenario, SCENARIOS } from './scenarios';
import { setEntitlement } from './scenarios/entitlement';

export const IS_BROWSER = Platform.OS === 'web';

/** The fake store forgets a purchase on reload, so it starts from the cached subscription. */
function restoreSubscription(ports: FakePorts): void {
  const subscription = findRuntime(ports)?.deviceState.get(storeSubscriptionValue);
  ports.billing.isSubscribed = subscription?.isSubscribed ?? false;
}

/** A scenario is held in memory. With none, the browser keeps its data in local storage. */
export function createDevPorts({ scenario, entitlement, units }: PreviewOptions): FakePorts {
  const keyValueStore =
    IS_BROWSER && !scenario ? new LocalStorageKeyValueStore() : new InMemoryKeyValueStore();
  const ports: FakePorts = {
    ...createFakePorts(new SystemClock(), keyValueStore),
    testInfo: new BundledTestInfo(),
    ...(IS_BROWSER
      ? {
          fileSharing: new BrowserFileSharing(),
          pdfPrinter: new BrowserPdfPrinter(),
          DateTimePicker: BrowserDateTimePicker,
          HtmlPreview: BrowserHtmlPreview,
        }
      : { DateTimePicker: SystemDateTimePicker, HtmlPreview: WebViewHtmlPreview }),
  };

  if (scenario) loadScenario(ports, SCENARIOS[scenario], { entitlement, units });
  else if (entitlement) setEntitlement(ports, entitlement);
  else restoreSubscription(ports);

  registerHandlers(ports);
  return ports;
}
