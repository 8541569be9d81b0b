import { readRules } from '../../environment/rules';

const ROOT_PATH = '/databases/{database}/documents';

/** Returns the full path of every `match` block in the rules, with nested blocks joined. */
export function listRulePaths(rules = readRules()): string[] {
  const source = rules.replace(/'[^'\n]*'|\/\/.*/g, '');
  const openBlocks: string[] = [];
  const paths = new Set<string>();
  for (const [token, matchedPath] of source.matchAll(/\bmatch\s+(\S+)\s+\{|[{}]/g)) {
    if (token === '}') openBlocks.pop();
    else openBlocks.push(matchedPath ?? '');
    if (matchedPath) paths.add(openBlocks.join('').replace(ROOT_PATH, ''));
  }
  return [...paths].filter((path) => path !== '').sort();
}

export function matchesRulePath(rulePath: string, documentPath: string): boolean {
  const pattern = rulePath.replace(/\{\w+=\*\*\}/g, '.+').replace(/\{\w+\}/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`/${documentPath}`);
}
