import { setDoc } from 'firebase/firestore';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { syncDeviceRegistration } from './devices';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), setDoc: jest.fn(async () => {}) }));
jest.mock('../common/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../common/documents', () => ({
  createDocumentId: () => 'phone',
  fetchDocument: async () => null,
}));

const UNREGISTRATION = ['notifications-unregisterDevice', { userId: 'kim', deviceId: 'phone' }];

async function registerPhone(): Promise<Services> {
  let storedValue: string | undefined;
  const database = {
    getAllAsync: async () => (storedValue ? [{ value: storedValue }] : []),
    runAsync: async (_sql: string, [, value]: string[]) => (storedValue = value),
  };
  const notifier = {
    getPermission: async () => 'granted',
    getPushToken: async () => ({ token: 'token', platform: 'ios' }),
    deletePushToken: jest.fn(async () => {}),
  };
  const services = { databases: { open: async () => database }, notifier } as unknown as Services;
  await syncDeviceRegistration(services, 'kim');
  return services;
}

function listFunctionCalls() {
  return jest.mocked(callFunction).mock.calls.map((call) => call.slice(1));
}

beforeEach(() => jest.clearAllMocks());

it('repeats the unregistration of an offline sign-out until it succeeds', async () => {
  const services = await registerPhone();
  jest.mocked(callFunction).mockRejectedValueOnce(new Error('offline'));
  await expect(syncDeviceRegistration(services, null)).rejects.toThrow('offline');
  await syncDeviceRegistration(services, null);
  await syncDeviceRegistration(services, null);
  expect(listFunctionCalls()).toEqual([UNREGISTRATION, UNREGISTRATION]);
});

it('unregisters the previous account when the next one registers', async () => {
  await syncDeviceRegistration(await registerPhone(), 'lee');
  expect(listFunctionCalls()).toEqual([UNREGISTRATION]);
  expect(setDoc).toHaveBeenCalledTimes(2);
});

it('keeps the registration of the signed-in account', async () => {
  await syncDeviceRegistration(await registerPhone(), 'kim');
  expect(listFunctionCalls()).toEqual([]);
});
