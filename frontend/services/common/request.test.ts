import { onlineManager } from '@tanstack/react-query';
import { sendRequest } from './request';

afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

it('does not start a request while offline', async () => {
  const request = jest.fn();
  onlineManager.setOnline(false);
  await expect(sendRequest(request)).rejects.toMatchObject({ reason: 'common.errors.network' });
  expect(request).not.toHaveBeenCalled();
});

it('rejects a request that hangs', async () => {
  jest.useFakeTimers();
  const response = sendRequest(() => new Promise(() => {}));
  jest.runAllTimers();
  await expect(response).rejects.toMatchObject({ reason: 'common.errors.timeout' });
});
