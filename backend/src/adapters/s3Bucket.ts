import type { UploadRequest } from '@onetwo/domain/media/upload';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import type { MediaBucket, UploadSigner } from '../common/ports';
import type { SettingsReader } from '../settings';
import { assertSuccess, fetchWithTimeout } from './http';

const UPLOAD_URL_LIFETIME_SECONDS = 300;

const listingParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => tagName === 'Contents',
});

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

/** Talks to any store that implements the S3 protocol with Signature Version 4. */
export function createS3Bucket(readSettings: SettingsReader): MediaBucket & UploadSigner {
  function signRequest(path: string, init: Parameters<AwsClient['sign']>[1]): Promise<Request> {
    const settings = readSettings();
    const client = new AwsClient({
      service: 's3',
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    });
    return client.sign(`${settings.S3_BUCKET_URL}/${path}`, init);
  }

  async function signUpload(key: string, upload: UploadRequest): Promise<string> {
    const request = await signRequest(`${key}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_SECONDS}`, {
      method: 'PUT',
      headers: { 'Content-Type': upload.contentType, 'Content-Length': String(upload.byteLength) },
      // Without `allHeaders`, aws4fetch leaves both headers out of the signature.
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  }

  async function deleteObjects(keys: string[]): Promise<void> {
    for (const key of keys) {
      const response = await fetchWithTimeout(await signRequest(key, { method: 'DELETE' }));
      if (response.status !== 404) assertSuccess(response, 'DeleteObject');
    }
  }

  async function listObjects(prefix: string): ReturnType<MediaBucket['listObjects']> {
    const objects = [];
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const response = await fetchWithTimeout(await signRequest(`?${query}`, { method: 'GET' }));
      assertSuccess(response, 'ListObjectsV2');
      const page = listingSchema.parse(listingParser.parse(await response.text())).ListBucketResult;
      for (const { Key, LastModified } of page.Contents) {
        objects.push({ key: Key, uploadedAt: Date.parse(LastModified) });
      }
      if (!page.NextContinuationToken) return objects;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return { signUpload, deleteObjects, listObjects };
}
