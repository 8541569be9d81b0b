import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

export const RULES_PATH = path.join(ROOT_DIRECTORY, 'backend/firestore.rules');

export function readRules(): string {
  return readFileSync(RULES_PATH, 'utf8');
}
