import type { MediaBucket } from '@onetwo/backend/common/ports';
import { mediaKeySchema } from '@onetwo/domain/media/mediaKey';
import type { MediaStore, Services } from '@onetwo/frontend/lib/ports';
import { signOut } from 'firebase/auth';
import { getErrorReason } from '@onetwo/frontend/lib/errors';
import { createMember } from '../support/admin';
import { createDevice } from '../support/device';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x80, 0xfe, 0xff, 0xd9]);

type AdapterFactory = (services: Services) => { mediaStore: MediaStore; mediaBucket: MediaBucket };

/** What the app and the Functions rely on from a `MediaStore` and its `MediaBucket`. */
export function describeMediaStoreContract(name: string, createAdapters: AdapterFactory) {
  async function signInMember() {
    // The stores outlive a test, so each test has its own prefix.
    const uid = crypto.randomUUID();
    await createMember(uid);
    const services = await createDevice().startServices(uid);
    const { mediaStore, mediaBucket } = createAdapters(services);
    const putPhoto = () => mediaStore.put(JPEG_BYTES, 'image/jpeg');
    return { uid, services, mediaStore, mediaBucket, putPhoto };
  }

  describe(name, () => {
    it("returns a key under the member's prefix", async () => {
      const { uid, putPhoto } = await signInMember();
      expect(mediaKeySchema.parse(await putPhoto()).split('/')[0]).toBe(uid);
    });

    it("serves the uploaded bytes as a JPEG at the key's URL", async () => {
      const { mediaStore, putPhoto } = await signInMember();
      const response = await fetch(mediaStore.urlFor(await putPhoto()));
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
      expect(new Uint8Array(await response.arrayBuffer())).toEqual(JPEG_BYTES);
    });

    it('refuses a guest', async () => {
      const { services, putPhoto } = await signInMember();
      await signOut(services.auth);
      expect(await putPhoto().catch(getErrorReason)).toBe('common.errors.signInRequired');
    });

    it("lists all of one member's uploads and no other's", async () => {
      await (await signInMember()).putPhoto();
      const { uid, mediaBucket, putPhoto } = await signInMember();
      const keys = [await putPhoto(), await putPhoto(), await putPhoto()];
      const objects = await mediaBucket.listObjects(`${uid}/`);
      expect(objects.map(({ key }) => key).sort()).toEqual(keys.sort());
    });

    it('reports the upload time in epoch milliseconds', async () => {
      const { uid, mediaBucket, putPhoto } = await signInMember();
      await putPhoto();
      const [object] = await mediaBucket.listObjects(`${uid}/`);
      expect(Math.abs(object!.uploadedAt - Date.now())).toBeLessThan(3_600_000);
    });

    it('deletes an object, and accepts deleting it again', async () => {
      const { mediaStore, mediaBucket, putPhoto } = await signInMember();
      const key = await putPhoto();
      await mediaBucket.deleteObjects([key]);
      await mediaBucket.deleteObjects([key]);
      expect((await fetch(mediaStore.urlFor(key))).status).toBe(404);
    });
  });
}
