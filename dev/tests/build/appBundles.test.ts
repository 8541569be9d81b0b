// Inspects the output of `npm run build`. An export takes minutes, so `npm test` does not make one.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SECRET_NAMES } from '@onetwo/backend/settings';
import { ROOT_DIRECTORY } from '../../environment/paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/dist');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
}

const { fileMetadata } = JSON.parse(readOutput('metadata.json').toString());

describe.each(['ios', 'android'])('the production %s bundle', (platform) => {
  const bundleName: string = fileMetadata[platform].bundle;
  const sources: string[] = JSON.parse(readOutput(`${bundleName}.map`).toString()).sources;

  it('is Hermes bytecode', () => {
    expect(readOutput(bundleName).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('holds the production adapters', () => {
    expect(sources).toContain('/frontend/lib/adapters/providerAuthorizer.ts');
  });

  it('holds no file from dev/ or backend/', () => {
    const pattern = /^\/(dev|backend)\/|@onetwo\/(dev|backend)|expo-dev-/;
    expect(sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  it('refers to no secret', () => {
    const bundle = readOutput(bundleName);
    expect(SECRET_NAMES.filter((name) => bundle.includes(name))).toEqual([]);
  });
});
