/** Passes a value to another app. Each method rejects when no app accepts it or the user cancels. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  /** Opens the platform's maps app with `address` as the destination. */
  openDirections(address: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
