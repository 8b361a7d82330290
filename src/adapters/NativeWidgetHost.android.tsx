import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetTimeline } from '../domain/widgets/widget';
import type { WidgetEvent, WidgetHost } from '../ports/WidgetHost';
import { ADD_FLUID_ACTION, AndroidWidgetView } from '../widgets/AndroidWidgetView';
import { WIDGET_PALETTES } from '../widgets/palette';

export class NativeWidgetHost implements WidgetHost {
  /** Android has no timeline. It shows the current entry and sends `refresh` every 30 minutes. */
  async publish([{ cards }]: WidgetTimeline): Promise<void> {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: () => ({
          light: <AndroidWidgetView card={cards[widgetName]} palette={WIDGET_PALETTES.light} />,
          dark: <AndroidWidgetView card={cards[widgetName]} palette={WIDGET_PALETTES.dark} />,
        }),
      });
    }
  }

  setHandler(handler: (event: WidgetEvent) => Promise<void>): void {
    registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      const isFluidTap = widgetAction === 'WIDGET_CLICK' && clickAction === ADD_FLUID_ACTION;
      await handler(isFluidTap ? { type: 'addFluid', ml: Number(clickActionData?.ml) } : { type: 'refresh' });
    });
  }
}
