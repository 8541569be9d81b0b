import 'react-native-gesture-handler/jestSetup';
import './closeFetchConnections';

// Firestore's React Native build talks over XMLHttpRequest, which Node lacks.
globalThis.XMLHttpRequest = class extends require('xhr2') {
  // The emulator closes idle sockets, which fails a request that reuses one at that moment.
  nodejsHttpAgent = new (require('node:http').Agent)({ keepAlive: false });

  // xhr2 logs a warning for the empty body that Firestore passes to a GET request.
  send(body: unknown) {
    super.send(body || null);
  }
} as never;

jest.mock('zustand', () => require('./stores').createResettableZustand());

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));

jest.mock('expo-audio', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  };
  return {
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioPlayer: () => player,
    createAudioPlayer: () => player,
  };
});

// Jest lays nothing out. A tall viewport makes FlashList render every row of a short list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
