import type { ComponentType } from 'react';

export interface HtmlPreviewProps {
  html: string;
  label: string;
}

export type HtmlPreview = ComponentType<HtmlPreviewProps>;
