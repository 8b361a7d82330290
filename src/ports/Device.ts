export interface Device {
  getAppVersion(): string;
  /** An ISO 3166 code such as `US`, or `undefined` when the phone has no region. */
  getRegionCode(): string | undefined;
  /** True when the phone's time zone differs from the one that it had when the JavaScript engine started. */
  hasTimeZoneChanged(): boolean;
  reloadApp(): Promise<void>;
}
