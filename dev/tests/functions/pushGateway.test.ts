import { createGatewayPushSender } from '@onetwo/backend/adapters/gatewayPushSender';
import { createSettings } from '../release/exampleEnvironment';
import { startRecordingServer } from '../release/localServer';
import { firestore, readCollection, writeDocuments } from '../support/functions';

const PAYLOAD = { title: '새 댓글', body: '원투!', path: '/posts/1' };
const IPHONE = { token: 'apns-token', platform: 'ios' };
const GALAXY = { token: 'fcm-token', platform: 'android' };

let gateway: Awaited<ReturnType<typeof startRecordingServer>>;

beforeEach(async () => {
  gateway = await startRecordingServer((response) => response.json({ invalidTokens: [] }));
  await writeDocuments({ 'users/alice/devices/a': IPHONE, 'users/alice/devices/b': GALAXY });
});
afterEach(() => {
  gateway.stop();
  jest.restoreAllMocks();
});

function sendPush(userId = 'alice') {
  const settings = createSettings({ PUSH_GATEWAY_URL: `${gateway.url}/send` });
  return createGatewayPushSender(firestore, () => settings).send(userId, PAYLOAD);
}

describe('the gateway push sender', () => {
  it("sends one authenticated request with all of a member's tokens", async () => {
    await sendPush();
    expect(gateway.requests).toEqual([
      {
        path: '/send',
        authorization: 'Bearer test-PUSH_GATEWAY_TOKEN',
        body: { devices: [IPHONE, GALAXY], notification: PAYLOAD },
      },
    ]);
  });

  it('sends nothing for a member without a device', async () => {
    await sendPush('bob');
    expect(gateway.requests).toEqual([]);
  });

  it('removes only the tokens that the gateway reports as invalid', async () => {
    gateway.respond = (response) => response.json({ invalidTokens: [IPHONE.token] });
    await sendPush();
    expect(await readCollection('users/alice/devices')).toEqual([{ id: 'b', ...GALAXY }]);
  });

  it('fails and keeps the tokens on an HTTP error', async () => {
    gateway.respond = (response) => response.status(500).json({ invalidTokens: [IPHONE.token] });
    await expect(sendPush()).rejects.toThrow('HTTP status 500');
    expect(await readCollection('users/alice/devices')).toHaveLength(2);
  });

  it('gives up at the timeout if the gateway does not respond', async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    gateway.respond = () => timeout.abort(new Error('Timeout elapsed'));
    await expect(sendPush()).rejects.toThrow('Timeout elapsed');
  });
});
