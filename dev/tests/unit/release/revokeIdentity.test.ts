import { revokeIdentity } from '@onetwo/backend/adapters/revokeIdentity';
import type { Provider } from '@onetwo/domain/account/provider';
import { createSettings } from '../../release/exampleEnvironment';
import { startRecordingServer } from '../../release/localServer';
import { startOpenIdServer, type OpenIdServer } from '../../release/openIdServer';

const SUBJECT = '1376016924429759243';

let openIdServer: OpenIdServer;
let kakaoApi: Awaited<ReturnType<typeof startRecordingServer>>;

beforeEach(async () => {
  openIdServer = await startOpenIdServer();
  kakaoApi = await startRecordingServer((response) => response.send(`{"id":${SUBJECT}}`));
});
afterEach(() => {
  openIdServer.stop();
  kakaoApi.stop();
});

function revokeUser(provider: Provider) {
  const settings = createSettings({ ...openIdServer.variables, KAKAO_API_URL: kakaoApi.url });
  return revokeIdentity(settings, { provider, subject: SUBJECT, refreshToken: 'refresh-1' });
}

describe('revokeIdentity', () => {
  it('unlinks a Kakao user by id, with the admin key', async () => {
    await revokeUser('kakao');
    expect(kakaoApi.requests).toEqual([
      {
        path: '/v1/user/unlink',
        authorization: 'KakaoAK test-KAKAO_ADMIN_KEY',
        body: { target_id_type: 'user_id', target_id: SUBJECT },
      },
    ]);
  });

  it('succeeds for a Kakao user who is already unlinked', async () => {
    kakaoApi.respond = (response) => response.status(400).json({ code: -101 });
    await expect(revokeUser('kakao')).resolves.toBeUndefined();
  });

  it('fails on a Kakao outage, which arrives as HTTP 400', async () => {
    kakaoApi.respond = (response) => response.status(400).json({ code: -1 });
    await expect(revokeUser('kakao')).rejects.toThrow('HTTP status 400');
  });

  it.each(['naver', 'google', 'apple'] as const)("revokes %s's refresh token", async (provider) => {
    const listener = jest.fn();
    openIdServer.service.on('beforeRevoke', listener);
    await revokeUser(provider);
    expect(listener.mock.calls[0][1].body).toMatchObject({
      token: 'refresh-1',
      token_type_hint: 'refresh_token',
    });
  });

  it('fails if the provider refuses the revocation', async () => {
    openIdServer.service.on('beforeRevoke', (response) => (response.statusCode = 401));
    await expect(revokeUser('naver')).rejects.toThrow('HTTP status 401');
  });
});
