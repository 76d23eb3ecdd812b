// Replaces third-party native modules only. The app's own modules are never mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import type { StateCreator } from 'zustand';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));
jest.mock('expo-video', () => jest.requireActual('./expo-video-mock'));

// The test renderer has no native view tags, and the sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList renders no row until it has measured its parent.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Stores are module state, so each test starts from their initial values, as zustand's testing guide advises.
const mockStoreResets: (() => void)[] = [];
jest.mock('zustand', () => {
  const zustand = jest.requireActual<typeof import('zustand')>('zustand');
  function createResettableStore(initializer: StateCreator<unknown>): unknown {
    const store = zustand.create(initializer);
    mockStoreResets.push(() => store.setState(store.getInitialState(), true));
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: StateCreator<unknown>) =>
      initializer ? createResettableStore(initializer) : createResettableStore,
  };
});

beforeEach(async () => {
  // The app does real file and HTTP I/O, so updates arrive outside `act`; tests wait for them with `findBy` queries.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  for (const resetStore of mockStoreResets) resetStore();
  await AsyncStorage.clear();
});
