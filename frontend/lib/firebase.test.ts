import { createLazyClients } from './firebase';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const CLIENTS = { auth: 'auth', firestore: 'firestore', functions: 'functions' };

it('creates no client when adapters are added', () => {
  const createClients = jest.fn().mockReturnValue(CLIENTS);
  Object.assign(createLazyClients(createClients), { notifier: {} });
  expect(createClients).not.toHaveBeenCalled();
});

it('creates the clients once', () => {
  const createClients = jest.fn().mockReturnValue(CLIENTS);
  expect({ ...createLazyClients(createClients) }).toEqual(CLIENTS);
  expect(createClients).toHaveBeenCalledTimes(1);
});
