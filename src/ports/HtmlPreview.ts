import type { ComponentType } from 'react';

export interface HtmlPreviewProps {
  html: string;
  /** The accessible name. */
  label: string;
  /** Called when the document cannot be shown, for example when it is too large for the renderer process. */
  onError(): void;
}

/** Fills its parent with a zoomable document. It runs no script and follows no link. */
export type HtmlPreview = ComponentType<HtmlPreviewProps>;
