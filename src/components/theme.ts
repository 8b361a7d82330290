import type { ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCSSVariable } from 'uniwind';

/** A text color from `global.css`. Each reaches 5:1 on the page, a card and its own tint. */
export type Tone =
  | 'foreground'
  | 'muted'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'dialysis'
  | 'vitals'
  | 'labs'
  | 'meds';

/** `onFill` is text on a solid tone, and `surface` is text on `foreground`. */
export type TextTone = Tone | 'onFill' | 'surface';

export type ColorToken =
  TextTone | 'background' | 'inset' | 'separator' | 'switch-off' | 'brand' | 'on-brand' | 'warning-fill';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

export const TEXT_CLASSES: Record<TextTone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  dialysis: 'text-dialysis',
  vitals: 'text-vitals',
  labs: 'text-labs',
  meds: 'text-meds',
  onFill: 'text-accent-foreground',
  surface: 'text-surface',
};

export const TINT_CLASSES: Record<Tone, string> = {
  foreground: 'bg-inset',
  muted: 'bg-inset',
  accent: 'bg-accent/12',
  success: 'bg-success/12',
  warning: 'bg-warning-fill/12',
  danger: 'bg-danger/12',
  dialysis: 'bg-dialysis/12',
  vitals: 'bg-vitals/12',
  labs: 'bg-labs/12',
  meds: 'bg-meds/12',
};

export const FILL_CLASSES: Record<Tone, string> = {
  foreground: 'bg-foreground',
  muted: 'bg-muted',
  accent: 'bg-accent',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  dialysis: 'bg-dialysis',
  vitals: 'bg-vitals',
  labs: 'bg-labs',
  meds: 'bg-meds',
};

/** Returns a token's color for the props that take no class name, such as SVG strokes. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token === 'onFill' ? 'accent-foreground' : token}`));
}

const TABLET_MIN_WIDTH = 768;
/** Excludes a phone in landscape, which is too short for the side rail. */
const TABLET_MIN_HEIGHT = 500;
const SIDE_RAIL_WIDTH = 96;
const MAX_COLUMN_WIDTH = 430;
const REGULAR_MIN_WIDTH = 360;
const SINGLE_LINE_MIN_WIDTH = 300;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}

/** The width of a phone's window or of one tablet pane, divided by the font scale. */
function useScaledColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = useIsTablet() ? (width - SIDE_RAIL_WIDTH) / 2 : width;
  return Math.min(columnWidth, MAX_COLUMN_WIDTH) / fontScale;
}

/** True on a small phone or with larger text, where a row has room for less than the full design. */
export function useIsNarrow(): boolean {
  return useScaledColumnWidth() < REGULAR_MIN_WIDTH;
}

/** True when the text is so large for its column that side-by-side content must stack. */
export function useIsStacked(): boolean {
  return useScaledColumnWidth() < SINGLE_LINE_MIN_WIDTH;
}
