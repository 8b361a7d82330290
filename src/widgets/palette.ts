/** The tokens of `global.css` that widgets use. A widget is drawn outside the app and cannot read CSS. */
export const WIDGET_PALETTES = {
  light: {
    surface: '#FFFFFF',
    inset: '#EFEFF0',
    foreground: '#18181B',
    muted: '#5F5F68',
    accent: '#0560C4',
    accentTint: '#E1ECF8',
    meds: '#4450C9',
    warning: '#935200',
  },
  dark: {
    surface: '#18181B',
    inset: '#27272A',
    foreground: '#FCFCFC',
    muted: '#A6A6B0',
    accent: '#4DA6FF',
    accentTint: '#1E2936',
    meds: '#9AA6FF',
    warning: '#F7B750',
  },
} as const;

export type WidgetPalette = (typeof WIDGET_PALETTES)['light' | 'dark'];

export function toAppUrl(path: string): string {
  return `renday:/${path}`;
}
