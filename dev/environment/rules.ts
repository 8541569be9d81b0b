import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

export const RULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend/rules');

export function readRules(): string {
  const fragments = readdirSync(RULES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.rules'))
    .map((fileName) => readFileSync(path.join(RULES_DIRECTORY, fileName), 'utf8'));
  const body = fragments.join('\n').replace(/^(?=.)/gm, '    ');
  return `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}  }\n}\n`;
}
