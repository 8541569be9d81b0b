import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { getDocFromServer, onSnapshot } from 'firebase/firestore';
import type { Services } from '../../lib/ports';
import { clearAccountData } from '../../services/moderation/clearAccountData';
import { useSessionStore } from '../../store/sessionStore';
import { ServicesContext } from '../common/useServices';
import { useSessionSync } from './useSessionSync';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), signOut: jest.fn() }));
jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  getDocFromServer: jest.fn(),
  onSnapshot: jest.fn(),
}));
jest.mock('../../services/moderation/clearAccountData', () => ({ clearAccountData: jest.fn() }));

const PROFILE = {
  id: 'boxer',
  nickname: 'boxer',
  normalizedNickname: 'boxer',
  bio: '',
  avatarKey: null,
  roles: ['member'],
  gymIds: [],
  coachedGymIds: [],
  followerCount: 0,
  followingCount: 0,
  suspended: false,
  createdAt: 0,
};
const MALFORMED_PROFILE = { ...PROFILE, roles: ['roleOfALaterVersion'] };

function createSnapshot(data: object | undefined) {
  return { id: 'boxer', data: () => data, metadata: { fromCache: false } };
}

/** Starts with the restored session of `PROFILE`. */
async function startSession() {
  useSessionStore.setState({ profile: PROFILE });
  const database = { runAsync: jest.fn() };
  const services = { databases: { open: async () => database } } as unknown as Services;
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  renderHook(useSessionSync, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  await act(async () => {});
  await deliverUser({ uid: 'boxer' });
}

function deliverUser(user: object | null) {
  return act(async () => (onAuthStateChanged as jest.Mock).mock.lastCall[1](user));
}

function deliverProfile(data: object | undefined) {
  return act(async () => (onSnapshot as jest.Mock).mock.lastCall[2](createSnapshot(data)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(onAuthStateChanged).mockReturnValue(() => {});
  await startSession();
});

it('keeps the session when the profile is malformed', async () => {
  await deliverProfile(MALFORMED_PROFILE);
  expect(signOut).not.toHaveBeenCalled();
  expect(useSessionStore.getState()).toEqual({ profile: PROFILE, needsSignUp: false });
});

it('signs out when the profile is deleted', async () => {
  await deliverProfile(undefined);
  expect(signOut).toHaveBeenCalledTimes(1);
});

it.each([
  ['clears the device if the profile is missing', async () => createSnapshot(undefined), 1],
  ['keeps the data if the profile exists', async () => createSnapshot(PROFILE), 0],
  ['keeps the data if the profile is malformed', async () => createSnapshot(MALFORMED_PROFILE), 0],
  ['keeps the data if the server is unreachable', () => Promise.reject(new Error('offline')), 0],
])('when the session ends, %s', async (_description, readProfile, expectedCallCount) => {
  (getDocFromServer as jest.Mock).mockImplementation(readProfile);
  await deliverUser(null);
  expect(clearAccountData).toHaveBeenCalledTimes(expectedCallCount);
});
