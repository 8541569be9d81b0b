import type { Corner } from '@onetwo/domain/tournaments/bout';

export const COLUMN_GAP = 18;
const NODE_GAP = 12;
const MIN_NODE_WIDTH = 124;
const MAX_NODE_WIDTH = 280;

export interface BracketMetrics {
  nodeWidth: number;
  championWidth: number;
  captionHeight: number;
  cornerHeight: number;
  nodeHeight: number;
  slotHeights: { bout: number; bye: number };
}

/** Fills `availableWidth` if the rounds fit in it; otherwise the bracket scrolls sideways. */
export function getBracketMetrics(
  roundCount: number,
  availableWidth: number,
  textScale: number,
): BracketMetrics {
  const championWidth = Math.round(62 * textScale);
  const fittingWidth = (availableWidth - championWidth) / roundCount - COLUMN_GAP;
  const captionHeight = Math.round(22 * textScale);
  const cornerHeight = Math.round(42 * textScale);
  const nodeHeight = captionHeight + 2 * cornerHeight;
  const boutSlotHeight = nodeHeight + NODE_GAP;
  return {
    nodeWidth: Math.floor(
      Math.min(MAX_NODE_WIDTH, Math.max(MIN_NODE_WIDTH * textScale, fittingWidth)),
    ),
    championWidth,
    captionHeight,
    cornerHeight,
    nodeHeight,
    // Two byes that meet in the second round need the room of their bout.
    slotHeights: { bout: boutSlotHeight, bye: boutSlotHeight / 2 },
  };
}

export function getColumnLeft({ nodeWidth }: BracketMetrics, column: number): number {
  return column * (nodeWidth + COLUMN_GAP);
}

/** The distance from a bout's centre to the centre of one of its corners. */
export function getCornerOffset(
  { captionHeight, cornerHeight }: BracketMetrics,
  corner: Corner,
): number {
  return (captionHeight + (corner === 'red' ? -cornerHeight : cornerHeight)) / 2;
}
