import type { Category } from './bout';

/** Returns the form in which two labels are compared: without spacing, case or width. */
export function getLabelKey(label: string): string {
  return label.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Returns one key for the spellings of a category, such as `-65kg`, `65 KG` and `65kg급`. */
export function getCategoryKey({ division, weightClass }: Category): string {
  const weightKey = getLabelKey(weightClass)
    .replace(',', '.')
    .replace(/^[-−–]|(kg)?급?$/g, '');
  return `${getLabelKey(division)}|${weightKey}`;
}

/** Returns the stored name of a ring: `B` for `b`, `B링` and `Ring B`. */
export function normalizeRing(label: string): string {
  return label
    .normalize('NFKC')
    .trim()
    .replace(/^(ring|링|제(?=\s*\d))\s*|\s*(번?\s*링|\bring)$/gi, '')
    .toUpperCase();
}

/** Groups `items` by key, in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
