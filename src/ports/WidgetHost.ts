import type { WidgetTimeline } from '../domain/widgets/widget';

/** `refresh` is the launcher asking for current content. */
export type WidgetEvent = { type: 'refresh' } | { type: 'addFluid'; ml: number };

export interface WidgetHost {
  /** Replaces what every placed widget shows. */
  publish(timeline: WidgetTimeline): Promise<void>;
  /** The handler can run with no React tree. Only Android sends events. */
  setHandler(handler: (event: WidgetEvent) => Promise<void>): void;
}
