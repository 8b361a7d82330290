import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES, type WidgetCard, type WidgetTimeline } from '../domain/widgets/widget';
import type { WidgetHost } from '../ports/WidgetHost';
import { IosWidgetView, type IosWidgetProps } from '../widgets/IosWidgetView';
import { toAppUrl, WIDGET_PALETTES } from '../widgets/palette';

/** A widget button's event can be lost on iOS, so a card that could log opens the fluid sheet instead. */
function toWidgetProps({ quickAmounts, ...card }: WidgetCard): IosWidgetProps {
  return {
    content: { card, url: toAppUrl(quickAmounts ? '/fluid/new' : card.link), palettes: WIDGET_PALETTES },
  };
}

export class NativeWidgetHost implements WidgetHost {
  // `createWidget` stores the layout, without which the extension shows an error.
  private readonly widgets = WIDGET_NAMES.map((name) => ({
    name,
    widget: createWidget(name, IosWidgetView),
  }));

  async publish(timeline: WidgetTimeline): Promise<void> {
    for (const { name, widget } of this.widgets) {
      const entries = timeline.map(({ at, cards }) => ({
        date: new Date(at),
        props: toWidgetProps(cards[name]),
      }));
      // WidgetKit renders every entry in advance, so one that repeats its predecessor is dropped.
      widget.updateTimeline(
        entries.filter(
          ({ props }, index) => JSON.stringify(props) !== JSON.stringify(entries[index - 1]?.props),
        ),
      );
    }
  }

  /** WidgetKit replays the timeline and sends no events. */
  setHandler(): void {}
}
