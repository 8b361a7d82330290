import { createWidget } from 'expo-widgets';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { createTestRuntime } from '../../test/support/createTestRuntime';
import { getWidgetTimeline } from '../services/widgets/widgets.service';
import { NativeWidgetHost as AndroidWidgetHost } from './NativeWidgetHost.android';
import { NativeWidgetHost as IosWidgetHost } from './NativeWidgetHost.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('react-native-android-widget', () => jest.requireActual('react-native-android-widget/src'));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById: jest.fn() },
}));

const timeline = getWidgetTimeline(createTestRuntime());

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  async function publishFluidEntries() {
    await new IosWidgetHost().publish(timeline);
    return jest.mocked(createWidget).mock.results[0]!.value.updateTimeline.mock.calls[0][0];
  }

  it('opens the fluid sheet from the fluid widget', async () => {
    expect((await publishFluidEntries())[0].props.content.url).toBe('renday://fluid/new');
  });

  it('publishes no null or undefined, which UserDefaults cannot store', async () => {
    const props = (await publishFluidEntries()).map((entry: { props: object }) => entry.props);
    expect(props).toStrictEqual(JSON.parse(JSON.stringify(props), (_key, value) => value ?? undefined));
  });

  it('publishes a repeated card once', async () => {
    await new IosWidgetHost().publish(timeline);
    expect(jest.mocked(createWidget).mock.results[1]!.value.updateTimeline.mock.calls[0][0]).toHaveLength(2);
  });
});

describe('Android', () => {
  it('draws the fluid buttons in both themes', async () => {
    await new AndroidWidgetHost().publish(timeline);
    const [{ light, dark }] = jest.mocked(AndroidWidget.drawWidgetById).mock.calls[0] as [
      Record<string, object>,
    ];
    for (const tree of [light, dark]) {
      expect(JSON.stringify(tree).match(/Add \d+ mL/g)).toEqual(['Add 50 mL', 'Add 100 mL', 'Add 250 mL']);
    }
  });

  it.each([
    [
      { widgetAction: 'WIDGET_CLICK', clickAction: 'ADD_FLUID', clickActionData: '{"ml":250}' },
      { type: 'addFluid', ml: 250 },
    ],
    [{ widgetAction: 'WIDGET_ADDED' }, { type: 'refresh' }],
  ])('turns the headless task %j into %j', async (task, expectedEvent) => {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    const handler = jest.fn();
    new AndroidWidgetHost().setHandler(handler);
    await registerTask.mock.calls[0]![1]()(task);
    expect(handler).toHaveBeenCalledWith(expectedEvent);
  });
});
