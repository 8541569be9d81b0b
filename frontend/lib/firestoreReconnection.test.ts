import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState, type AppStateStatus } from 'react-native';
import { keepFirestoreConnected } from './firestoreReconnection';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

function emitNetworkType(type: string): void {
  const state = { type, isConnected: type !== 'none' } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
}

function emitAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  keepFirestoreConnected({} as Firestore);
});

it.each([
  [['wifi'], 0],
  [['wifi', 'wifi'], 0],
  [['wifi', 'none'], 0],
  [['wifi', 'none', 'wifi'], 1],
  [['wifi', 'cellular'], 1],
])('after the networks %j, has restarted the connection %i times', (types, restartCount) => {
  types.forEach(emitNetworkType);
  expect(enableNetwork).toHaveBeenCalledTimes(restartCount);
});

it.each([
  [5_000, 0],
  [60_000, 1],
])('after %i ms in the background, has restarted it %i times', (durationMs, restartCount) => {
  emitAppState('background');
  jest.advanceTimersByTime(durationMs);
  emitAppState('active');
  expect(enableNetwork).toHaveBeenCalledTimes(restartCount);
});
