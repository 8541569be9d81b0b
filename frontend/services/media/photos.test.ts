import { toDraftPhoto, type DraftPhoto } from '@onetwo/domain/media/photo';
import type { Services } from '../../lib/ports';
import { uploadDraftPhotos } from './photos';

function createDraft(fileName: string): DraftPhoto {
  return { local: { fileName, thumbnailFileName: 'thumbnail', width: 4, height: 3 }, key: null };
}

function createServices(put: jest.Mock, readBytes = async () => new Uint8Array(1)) {
  return { mediaStore: { put }, fileStore: { getUri: String, readBytes } } as unknown as Services;
}

it('returns the keys of new and stored photos in their order', async () => {
  const services = createServices(jest.fn().mockResolvedValue('new'));
  const keys = await uploadDraftPhotos(services, [createDraft('first'), toDraftPhoto('stored')]);
  expect(keys).toEqual(['new', 'stored']);
});

it('resumes a failed upload without sending a photo twice', async () => {
  const put = jest
    .fn()
    .mockResolvedValueOnce('firstKey')
    .mockRejectedValueOnce(new Error('Connection reset'))
    .mockResolvedValueOnce('secondKey');
  let drafts = [createDraft('first'), createDraft('second')];

  await expect(
    uploadDraftPhotos(createServices(put), drafts, (reportedDrafts) => (drafts = reportedDrafts)),
  ).rejects.toThrow('Connection reset');

  expect(await uploadDraftPhotos(createServices(put), drafts)).toEqual(['firstKey', 'secondKey']);
});

it('reports a photo whose file is gone', async () => {
  const services = createServices(jest.fn(), () => Promise.reject(new Error('No such file')));
  await expect(uploadDraftPhotos(services, [createDraft('gone')])).rejects.toMatchObject({
    reason: 'media.errors.missingPhoto',
  });
});
