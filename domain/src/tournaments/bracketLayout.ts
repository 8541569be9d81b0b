import { CORNERS, getEntrant, type Bout, type Corner, type Entrant } from './bout';
import type { Bracket } from './brackets';

/** A first-round bye: `entrant` enters the second round's bout directly. */
type ByeContent = { kind: 'bye'; entrant: Entrant };

export type BracketNode = ({ kind: 'bout'; bout: Bout } | ByeContent) & {
  id: string;
  /** 0 for the first round. */
  column: number;
  centerY: number;
};

export interface BracketLink {
  source: BracketNode;
  target: BracketNode;
  corner: Corner;
}

interface BracketLayout {
  /** The final is last. */
  nodes: BracketNode[];
  links: BracketLink[];
  height: number;
}

/** Stacks the first round from the top and centres each later bout between its sources. */
export function getBracketLayout(
  { final, rounds }: Bracket,
  slotHeights: Record<BracketNode['kind'], number>,
): BracketLayout {
  const boutsById = new Map(rounds.flat().map((bout) => [bout.id, bout]));
  const layout: BracketLayout = { nodes: [], links: [], height: 0 };

  function allocateSlot(kind: BracketNode['kind']): number {
    layout.height += slotHeights[kind];
    return layout.height - slotHeights[kind] / 2;
  }

  function addSource(bout: Bout, corner: Corner, column: number): BracketNode | null {
    const sourceBout = boutsById.get(bout[`${corner}SourceBoutId`] ?? '');
    if (sourceBout) return addBout(sourceBout, column);
    const entrant = getEntrant(bout, corner);
    if (!entrant || column < 0) return null;
    const id = `${bout.id}-${corner}`;
    const node: BracketNode = { kind: 'bye', id, entrant, column, centerY: allocateSlot('bye') };
    layout.nodes.push(node);
    return node;
  }

  function addBout(bout: Bout, column: number): BracketNode {
    const top = layout.height;
    const sources = CORNERS.flatMap((corner) => {
      const source = addSource(bout, corner, column - 1);
      return source ? [{ source, corner }] : [];
    });
    layout.height = Math.max(layout.height, top + slotHeights.bout);
    const centerY =
      sources.length === 2
        ? sources.reduce((sum, { source }) => sum + source.centerY, 0) / 2
        : (top + layout.height) / 2;
    const target: BracketNode = { kind: 'bout', id: bout.id, bout, column, centerY };
    layout.nodes.push(target);
    layout.links.push(...sources.map((link) => ({ ...link, target })));
    return target;
  }

  addBout(final, rounds.length - 1);
  return layout;
}
