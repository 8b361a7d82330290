import type { LinkOpener } from '../../src/ports/LinkOpener';

/** Records each request and opens nothing. */
export class FakeLinkOpener implements LinkOpener {
  /** False simulates a device with no phone, mail or maps app. */
  hasHandler = true;
  readonly openedUrls: string[] = [];
  clipboardText: string | undefined;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandler) throw new Error(`No handler for url ${url}`);
    this.openedUrls.push(url);
  }

  async openDirections(address: string): Promise<void> {
    await this.openUrl(`geo:0,0?q=${encodeURIComponent(address)}`);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }
}
