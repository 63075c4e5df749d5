import 'react-native-gesture-handler/jestSetup';

// Only the native module is replaced, so the real MapView, UrlTile and Marker render.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

// Jest would read and hash 12 MB of font files for each test file.
jest.mock('@/theme/fontAssets', () => ({ FONT_ASSETS: {} }));

// Text queries would otherwise have to contain the invisible characters that control wrapping.
jest.mock('@/hooks/useWrappedText', () => ({ useWrappedText: (content: unknown) => content }));

// BudouX's `browser` field keeps this HTML parser out of the app, but Jest ignores that field.
jest.mock('linkedom', () => ({}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Reanimated's mock loads the whole library, a sixth of a test file's start-up, for a few enums.
jest.mock('react-native-reanimated/src/index', () => ({
  ...jest.requireActual('react-native-reanimated/src/commonTypes'),
  ...jest.requireActual('react-native-reanimated/src/interpolation'),
}));

jest.mock('react-native-reanimated', () => {
  const { useState } = jest.requireActual('react');
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const createSharedValue = reanimatedMock.useSharedValue;
  return {
    ...reanimatedMock,
    useReducedMotion: () => false,
    // The library's mock forgets the value on each render.
    useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
  };
});

// The real sheet never finishes its layout under fake timers.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement } = jest.requireActual('react');
  const { ScrollView } = jest.requireActual('react-native');
  const renderScrollView = (props: object) => createElement(ScrollView, props);
  return {
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    useBottomSheetScrollableCreator: () => renderScrollView,
  };
});

// FlashList's own jestSetup is broken in 2.0.2. This viewport holds 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// @react-navigation/stack reads the deprecated InteractionManager when it is imported.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key: string, message: string) =>
      key === 'interaction-manager-deprecated' ? undefined : warnOnce(key, message),
  };
});
