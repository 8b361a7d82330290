import { readFileSync } from 'node:fs';
import { Uniwind } from 'uniwind';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children,
}));

// Metro bundles this source. In the CommonJS build, Babel does not recognize the gesture callbacks as worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// With no measured sizes, FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 64 }),
  };
});

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  require('react-native').Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

const themeCss = ['global.css', 'node_modules/heroui-native/src/styles/theme.css'].map((file) =>
  readFileSync(file, 'utf8'),
);
const colorNames = themeCss.join('').match(/--color-[a-z-]+/g);
for (const theme of ['light', 'dark']) {
  Uniwind.updateCSSVariables(theme, {
    ...Object.fromEntries(colorNames.map((name) => [name, '#808080'])),
    '--theme': 'default',
  });
}
