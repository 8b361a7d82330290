import type { Instant } from '../../lib/dates';

/** The names that the app config registers on both platforms. */
export const WIDGET_NAMES = ['FluidToday', 'NextDose', 'NextAppointment'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface QuickAmount {
  ml: number;
  label: string;
  accessibleName: string;
}

/** What one widget shows. Every text is already formatted, because a widget cannot run the app's code. */
export interface WidgetCard {
  title: string;
  headline: string;
  detail: string;
  /** The date or the state that keeps an old picture from passing for a current one. */
  footer: string;
  tone: 'accent' | 'meds' | 'warning';
  /** The deep link path that a tap opens. */
  link: string;
  /** The progress toward the fluid limit, from 0 to 1. */
  fraction?: number;
  /** One-tap drinks. Absent when the widget cannot log. */
  quickAmounts?: QuickAmount[];
}

/** The cards that apply from `at` until the next entry. */
export interface WidgetEntry {
  at: Instant;
  cards: Record<WidgetName, WidgetCard>;
}

/** In time order. The first entry applies now. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export function describeWidgetCard({ title, headline, detail, footer }: WidgetCard): string {
  return [title, headline, detail, footer].filter(Boolean).join(', ');
}
