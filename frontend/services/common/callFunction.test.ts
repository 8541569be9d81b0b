import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { getErrorReason } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from './callFunction';

const app = initializeApp({ projectId: 'demo-call-function' });
const clients = { functions: getFunctions(app, 'http://127.0.0.1') } as FirebaseClients;

function getFailureReason(fetchResponse: () => Promise<Response>) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchResponse);
  return callFunction(clients, 'community-deletePost', {}).catch(getErrorReason);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

afterAll(() => deleteApp(app));

it('reports a refused connection as a network error', async () => {
  const reason = await getFailureReason(() => Promise.reject(new TypeError('fetch failed')));
  expect(reason).toBe('common.errors.network');
});

it.each([429, 500, 502, 503])('reports HTTP status %d as a network error', async (status) => {
  const reason = await getFailureReason(async () => new Response('<html></html>', { status }));
  expect(reason).toBe('common.errors.network');
});

it('reports a call that hangs as a timeout', async () => {
  jest.useFakeTimers();
  const reason = getFailureReason(() => new Promise(() => {}));
  await jest.runAllTimersAsync();
  expect(await reason).toBe('common.errors.timeout');
});
