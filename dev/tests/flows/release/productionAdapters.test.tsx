import { createS3Bucket } from '@onetwo/backend/adapters/s3Bucket';
import { parseSettings } from '@onetwo/backend/settings';
import { providerSchema, type Provider } from '@onetwo/domain/account/provider';
import { getErrorReason } from '@onetwo/frontend/lib/errors';
import { signInWithProvider } from '@onetwo/frontend/services/account/signIn';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { runWithoutTriggers } from '../../../environment/emulatorApi';
import { getLoopbackUrl } from '../../../environment/ports';
import { createFakeMediaBucket } from '../../../fakes/mediaBucket';
import { describeMediaStoreContract } from '../../release/mediaStoreContract';
import { startProductionBackend, type ProductionBackend } from '../../release/productionServices';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createDevice } from '../../support/device';
import { typeText } from '../../support/screenActions';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (array: Uint8Array) => crypto.getRandomValues(array),
  digestStringAsync: async (_algorithm: string, text: string, options?: { encoding: string }) =>
    require('node:crypto').hash('sha256', text, options?.encoding ?? 'hex'),
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///library/photo.jpg' }] }),
}));
jest.mock('@onetwo/frontend/services/media/preparePhoto', () => ({
  preparePhoto: async () => ({
    fileName: 'a.jpg',
    thumbnailFileName: 'b.jpg',
    width: 4,
    height: 3,
  }),
}));

const openBrowser = jest.mocked(openAuthSessionAsync);

let backend: ProductionBackend;

beforeAll(async () => {
  backend = await startProductionBackend();
});
afterAll(() => backend.stop());

/** Makes the browser follow redirects until it reaches the app, then lets `editUrl` change that. */
function mockBrowser(editUrl: (url: URL) => void = () => {}) {
  openBrowser.mockImplementation(async (startUrl, returnUrl) => {
    let location = startUrl;
    while (!location.startsWith(returnUrl!)) {
      location = (await fetch(location, { redirect: 'manual' })).headers.get('Location')!;
    }
    const url = new URL(location);
    editUrl(url);
    return { type: 'success', url: url.href };
  });
}

beforeEach(() => mockBrowser());

async function signIn(provider: Provider) {
  const services = await createDevice().startServices();
  const productionServices = { ...services, ...backend.connectAdapters(services) };
  const result = await signInWithProvider(productionServices, provider).catch(getErrorReason);
  return { result, user: services.auth.currentUser };
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]!);
}

async function signUpWithKakao() {
  await pressControl('button', 'Login with Kakao');
  await typeText('Year of birth', '1995');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'southpaw');
  await pressControl('checkbox', /I have read and accept/);
  await pressControl('button', 'Create account');
  await screen.findByText('Welcome, southpaw!');
}

async function postPhoto(body: string) {
  await pressControl('button', 'Write a post');
  await pressControl('radio', 'Gear');
  fireEvent.changeText(screen.getByLabelText('Title'), 'New gloves');
  fireEvent.changeText(screen.getByLabelText('Text'), body);
  await pressControl('button', /Add a photo/);
  await pressControl('button', 'Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressControl('button', 'Post');
  await screen.findByText('Posted.');
}

it('signs in, posts a photo and triggers a push through the production adapters', () =>
  // The emulator's own triggers would hand the push to the dev entry's sender.
  runWithoutTriggers(async () => {
    const device = { token: 'apns-token', platform: 'ios' };
    await createMember('boxerkim');
    await writeDocuments({ 'users/boxerkim/devices/phone': device });
    const { services } = await launchApp({ overrideServices: backend.connectAdapters });

    await signUpWithKakao();
    await postPhoto('@boxerkim what do you think?');

    const [post] = await readCollection('posts');
    const photo = await fetch(services.mediaStore.urlFor(post!.photoKeys[0]));
    expect(await photo.text()).toBe(services.fileStore.getUri('a.jpg'));
    const notification = expect.objectContaining({ path: `/posts/${post!.id}` });
    await waitFor(() =>
      expect(backend.pushRequests).toEqual([{ devices: [device], notification }]),
    );
  }));

describe('sign-in through the production adapters', () => {
  it.each(providerSchema.options)('succeeds with %s', async (provider) => {
    const { result, user } = await signIn(provider);
    expect(result).toBe('signedIn');
    expect(user).not.toBeNull();
  });

  it('is cancelled by closing the browser', async () => {
    openBrowser.mockResolvedValue({ type: 'cancel' } as never);
    expect(await signIn('naver')).toEqual({ result: 'cancelled', user: null });
  });

  it('is cancelled by refusing consent', async () => {
    mockBrowser((url) => url.searchParams.set('error', 'access_denied'));
    expect(await signIn('kakao')).toEqual({ result: 'cancelled', user: null });
  });

  it('fails if the state is not the one that the app sent', async () => {
    mockBrowser((url) => url.searchParams.set('state', 'another-state'));
    expect(await signIn('google')).toEqual({ result: 'account.errors.signInFailed', user: null });
  });
});

describeMediaStoreContract('the S3 media store', (services) => ({
  mediaStore: backend.connectAdapters(services).mediaStore,
  mediaBucket: createS3Bucket(() => parseSettings(backend.environment)),
}));

describeMediaStoreContract('the fake media store', ({ mediaStore }) => ({
  mediaStore,
  mediaBucket: createFakeMediaBucket(getLoopbackUrl('media')),
}));
