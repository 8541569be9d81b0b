import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import express, { type Request } from 'express';
import { XMLBuilder } from 'fast-xml-parser';
import { startLocalServer } from './localServer';

const CREDENTIALS = { accessKeyId: 'local', secretAccessKey: 'local-secret', region: 'us-east-1' };

/** Far below S3's 1,000, so that a short listing has several pages. */
const PAGE_SIZE = 2;

/** Signs the request again from what arrived, as S3 does, and compares the signatures. */
async function isAuthorized(request: Request): Promise<boolean> {
  const url = new URL(request.originalUrl, `http://${request.host}`);
  const query = new URLSearchParams(url.search);
  const querySignature = query.get('X-Amz-Signature');
  const datetime = query.get('X-Amz-Date') ?? request.get('X-Amz-Date') ?? '';
  const headerNames = query.get('X-Amz-SignedHeaders')?.split(';') ?? [];
  url.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...CREDENTIALS,
    service: 's3',
    method: request.method,
    url: url.href,
    headers: Object.fromEntries(headerNames.map((name) => [name, request.get(name) ?? ''])),
    datetime,
    signQuery: querySignature !== null,
    allHeaders: true,
  });
  if (querySignature === null) return request.get('Authorization') === (await signer.authHeader());
  const expiresAt = parseISO(datetime).getTime() + Number(query.get('X-Amz-Expires')) * 1000;
  return querySignature === (await signer.signature()) && Date.now() < expiresAt;
}

/** The four S3 operations that the app uses, on one bucket whose objects anyone can read. */
function createS3App() {
  const objects = new Map<string, { bytes: Buffer; LastModified: string }>();
  const getKey = (request: Request) => request.path.slice('/bucket/'.length);
  return express()
    .get('/bucket/*key', (request, response) => {
      const object = objects.get(getKey(request));
      if (object) response.type('jpeg').send(object.bytes);
      else response.sendStatus(404);
    })
    .use(express.raw({ type: '*/*', limit: '10mb' }), async (request, response, next) => {
      if (await isAuthorized(request)) next();
      else response.sendStatus(403);
    })
    .put('/bucket/*key', (request, response) => {
      objects.set(getKey(request), { bytes: request.body, LastModified: new Date().toISOString() });
      response.end();
    })
    .delete('/bucket/*key', (request, response) => {
      objects.delete(getKey(request));
      response.sendStatus(204);
    })
    .get('/bucket', (request, response) => {
      const offset = Number(request.query['continuation-token'] ?? 0);
      const matches = [...objects].filter(([key]) => key.startsWith(String(request.query.prefix)));
      const ListBucketResult = {
        Name: 'bucket',
        Contents: matches
          .slice(offset, offset + PAGE_SIZE)
          .map(([Key, { LastModified }]) => ({ Key, LastModified })),
        NextContinuationToken: offset + PAGE_SIZE < matches.length ? offset + PAGE_SIZE : undefined,
      };
      response.type('xml').send(new XMLBuilder().build({ ListBucketResult }));
    });
}

/** Uses the real server at `TEST_S3_BUCKET_URL` if that is set, and starts a small one if not. */
export async function startS3Server() {
  const bucketUrl = process.env.TEST_S3_BUCKET_URL;
  const server = bucketUrl ? null : await startLocalServer(createS3App());
  return {
    variables: {
      S3_BUCKET_URL: bucketUrl ?? `${server?.url}/bucket`,
      S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID ?? CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY ?? CREDENTIALS.secretAccessKey,
    },
    stop: () => server?.stop(),
  };
}
