import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SECRET_NAMES } from '@onetwo/backend/settings';
import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import { bundleFunctions } from '../../../../backend/scripts/bundleFunctions';
import { DEV_DIRECTORY, getRuntimeDirectory } from '../../../environment/paths';
import { createBackendEnvironment } from '../../release/exampleEnvironment';

const OUTPUT_DIRECTORY = path.join(getRuntimeDirectory(), 'release-functions');

interface Endpoint {
  region: string[];
  maxInstances: number | null;
  eventTrigger?: { retry: boolean };
  scheduleTrigger?: { retryConfig: { retryCount: number } };
}

let endpoints: Record<string, Endpoint>;

function readOutput(fileName: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8');
}

/** Loads the bundle without settings and lists what it deploys, as the Firebase CLI does. */
function discoverEndpoints(): Record<string, Endpoint> {
  const manifestPath = path.join(OUTPUT_DIRECTORY, 'manifest.json');
  execFileSync('npx', ['--no', 'firebase-functions'], {
    cwd: OUTPUT_DIRECTORY,
    env: {
      ...process.env,
      GCLOUD_PROJECT: 'demo-onetwo',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    },
  });
  return JSON.parse(readFileSync(manifestPath, 'utf8')).endpoints;
}

function listEndpoints(predicate: (endpoint: Endpoint) => unknown): string[] {
  return Object.keys(endpoints).filter((name) => predicate(endpoints[name]!));
}

beforeAll(async () => {
  await bundleFunctions(OUTPUT_DIRECTORY, createBackendEnvironment());
  endpoints = discoverEndpoints();
});

describe('the production Functions', () => {
  it('hold no file from dev/', () => {
    const sources: string[] = JSON.parse(readOutput('index.js.map')).sources;
    const files = sources.map((source) => path.resolve(OUTPUT_DIRECTORY, source));
    expect(files).toContainEqual(expect.stringContaining('s3Bucket.ts'));
    expect(files.filter((file) => file.startsWith(DEV_DIRECTORY))).toEqual([]);
  });

  it("hold none of the build environment's secrets", () => {
    const output = readOutput('.env') + readOutput('index.js');
    expect(SECRET_NAMES.filter((name) => output.includes(`test-${name}`))).toEqual([]);
  });

  it('lock their own dependencies and not the workspace', () => {
    const locations = Object.keys(JSON.parse(readOutput('package-lock.json')).packages);
    expect(locations).toContain('node_modules/firebase-admin');
    expect(locations).not.toContain('node_modules/expo');
  });

  it('include the endpoints that only production has', () => {
    expect(Object.keys(endpoints)).toEqual(
      expect.arrayContaining(['uploads-createUpload', 'web-authorizationCallback', 'web-policies']),
    );
  });

  it('all run in Seoul', () => {
    expect(listEndpoints(({ region }) => String(region) !== FUNCTIONS_REGION)).toEqual([]);
  });

  it('all limit their instances', () => {
    expect(listEndpoints(({ maxInstances }) => !maxInstances)).toEqual([]);
  });

  it('retry every trigger and schedule', () => {
    const namesWithoutRetry = listEndpoints(
      ({ eventTrigger, scheduleTrigger }) =>
        eventTrigger?.retry === false ||
        (scheduleTrigger && !scheduleTrigger.retryConfig.retryCount),
    );
    expect(namesWithoutRetry).toEqual([]);
  });

  it('are not built while a setting is missing', async () => {
    const environment = createBackendEnvironment({ S3_REGION: '' });
    await expect(bundleFunctions(OUTPUT_DIRECTORY, environment)).rejects.toThrow(
      'S3_REGION is missing',
    );
  });
});
