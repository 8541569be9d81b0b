import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { ROOT_DIRECTORY } from '../../../environment/paths';
import { findQueries } from '../../indexes/findQueries';
import { isQueryIndexed, type IndexDeclarations } from '../../indexes/isQueryIndexed';
import { describeQuery } from '../../indexes/queryShape';

function listFiles(includePatterns: string[], extensions: string[]): string[] {
  const excludePatterns = ['**/*.test.*', '*/dist'];
  return ts.sys.readDirectory(ROOT_DIRECTORY, extensions, excludePatterns, includePatterns);
}

const declarations: IndexDeclarations = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'backend/firestore.indexes.json'), 'utf8'),
);
const queries = findQueries(listFiles(['backend', 'frontend'], ['.ts', '.tsx']));

function listUnindexedQueries(candidates: IndexDeclarations): string[] {
  const descriptions = queries
    .filter((query) => !isQueryIndexed(candidates, query))
    .map((query) => `${describeQuery(query)} (${path.relative(ROOT_DIRECTORY, query.location)})`);
  return [...new Set(descriptions)];
}

// The emulator needs no index, so these tests read the queries from the source.
describe('the declared indexes', () => {
  it('serve every query of the app and the Functions', () => {
    expect(listUnindexedQueries(declarations)).toEqual([]);
  });

  it('override each field once', () => {
    const fields = declarations.fieldOverrides.map(
      ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
    );
    expect(fields.filter((field, index) => fields.indexOf(field) !== index)).toEqual([]);
  });
});

describe('the index check', () => {
  it.each([
    'COLLECTION posts: status ==, board ==, regionCode ==, score DESCENDING, createdAt DESCENDING',
    'COLLECTION reports: status ==, createdAt <',
    'COLLECTION_GROUP blocks: blockedId ==',
  ])('reports "%s" if nothing is declared', (description) => {
    expect(listUnindexedQueries({ indexes: [], fieldOverrides: [] })).toContainEqual(
      expect.stringContaining(description),
    );
  });

  it('reports a query on a field that is exempt from indexing', () => {
    const exemption = { collectionGroup: 'users', fieldPath: 'avatarKey', indexes: [] };
    const fieldOverrides = [exemption, ...declarations.fieldOverrides];
    expect(listUnindexedQueries({ ...declarations, fieldOverrides })).toContainEqual(
      expect.stringContaining('users: avatarKey in'),
    );
  });
});
