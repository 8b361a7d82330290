import type { WidgetTimeline } from '../../src/domain/widgets/widget';
import type { WidgetEvent, WidgetHost } from '../../src/ports/WidgetHost';

export class FakeWidgetHost implements WidgetHost {
  timeline: WidgetTimeline | undefined;
  private handler: ((event: WidgetEvent) => Promise<void>) | undefined;

  async publish(timeline: WidgetTimeline): Promise<void> {
    this.timeline = timeline;
  }

  setHandler(handler: (event: WidgetEvent) => Promise<void>): void {
    this.handler = handler;
  }

  async sendEvent(event: WidgetEvent): Promise<void> {
    await this.handler?.(event);
  }
}
