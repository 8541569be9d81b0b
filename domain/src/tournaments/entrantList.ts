import type { Entrant } from './bout';
import type { GymMatcher } from './gymMatching';
import { getLabelKey } from './labels';
import { cleanCell, splitNameAndGym } from './sheet/cells';

function parseEntrantLine(line: string): { name: string; gymName: string } {
  const text = line.normalize('NFC').replace(/^\s*\d+[.)\s,]+/, '');
  const [name = '', ...gymParts] = text
    .split(/[\t,;]/)
    .map(cleanCell)
    .filter(Boolean);
  if (gymParts.length > 0) return { name, gymName: gymParts.join(' ') };
  // A Korean name holds no space, so what follows one is the gym.
  return splitNameAndGym(name.replace(/^([가-힣]{2,4}) (?![(（/])/, '$1/'));
}

/**
 * Reads one boxer a line: a name, then a gym after a tab, a comma, a slash or in parentheses. A
 * repeated boxer gets the same id, which the bracket's schema refuses.
 */
export function parseEntrantList(text: string, idPrefix: string, matchGym: GymMatcher): Entrant[] {
  const boxers = text
    .split(/[\r\n]+/)
    .map(parseEntrantLine)
    .filter(({ name }) => name !== '');
  const keys = boxers.map(({ name, gymName }) => getLabelKey(`${name}|${gymName}`));
  return boxers.map((boxer, index) => ({
    ...boxer,
    id: `${idPrefix}-e${keys.indexOf(keys[index] ?? '')}`,
    gymId: matchGym(boxer.gymName),
    userId: null,
  }));
}
