import { getAdvancingEntrant } from '@onetwo/domain/tournaments/bout';
import type { BracketLink, BracketNode } from '@onetwo/domain/tournaments/bracketLayout';
import { findOwnCorner, isOwnEntrant, type Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { COLUMN_GAP, getColumnLeft, getCornerOffset, type BracketMetrics } from './bracketMetrics';

const BEND_RADIUS = 6;
/** Room for the stroke above and below a connector's ends. */
const STROKE_MARGIN = 2;

/** The viewer has come this way, may still go this way, or neither. */
type PathState = 'taken' | 'ahead' | 'other';

/** Draws from `fromY` across one column gap to `toY`, with rounded bends. */
function createElbowPath(fromY: number, toY: number): string {
  const middleX = COLUMN_GAP / 2;
  const bend = Math.min(BEND_RADIUS, Math.abs(toY - fromY) / 2);
  const bendY = Math.sign(toY - fromY) * bend;
  return [
    `M0 ${fromY}H${middleX - bend}`,
    `Q${middleX} ${fromY} ${middleX} ${fromY + bendY}V${toY - bendY}`,
    `Q${middleX} ${toY} ${middleX + bend} ${toY}H${COLUMN_GAP}`,
  ].join('');
}

function getPathState(node: BracketNode, links: BracketLink[], viewer: Viewer): PathState {
  if (node.kind === 'bye') return isOwnEntrant(node.entrant, viewer) ? 'taken' : 'other';
  if (isOwnEntrant(getAdvancingEntrant(node.bout), viewer)) return 'taken';
  if (node.bout.result !== null) return 'other';
  const isAhead =
    findOwnCorner(node.bout, viewer) !== null ||
    links.some(
      ({ source, target }) => target === node && getPathState(source, links, viewer) === 'ahead',
    );
  return isAhead ? 'ahead' : 'other';
}

interface BracketConnectorsProps {
  nodes: BracketNode[];
  links: BracketLink[];
  metrics: BracketMetrics;
  viewer: Viewer;
}

/**
 * Each connector is its own small SVG. Android draws an SVG into one bitmap and crashes on one
 * above 100 MB, which a whole bracket of 64 entrants exceeds.
 */
export function BracketConnectors({
  nodes,
  links,
  metrics,
  viewer,
}: BracketConnectorsProps): ReactElement[] {
  const { colors } = useTheme();

  function renderConnector(node: BracketNode): ReactElement {
    const link = links.find(({ source }) => source === node);
    const fromY = node.centerY + (node.kind === 'bout' ? metrics.captionHeight / 2 : 0);
    // The final has no link: its line runs straight to the champion.
    const toY = link ? link.target.centerY + getCornerOffset(metrics, link.corner) : fromY;
    const state = getPathState(node, links, viewer);
    const left = getColumnLeft(metrics, node.column) + metrics.nodeWidth;
    const top = Math.min(fromY, toY) - STROKE_MARGIN;
    return (
      <View key={node.id} aria-hidden style={{ position: 'absolute', left, top }}>
        <Svg width={COLUMN_GAP} height={Math.ceil(Math.abs(toY - fromY)) + 2 * STROKE_MARGIN}>
          <Path
            d={createElbowPath(fromY - top, toY - top)}
            fill="none"
            stroke={state === 'other' ? colors.borderStrong : colors.primary}
            strokeWidth={state === 'other' ? 1.25 : 2.5}
            strokeDasharray={state === 'ahead' ? '4 3' : undefined}
          />
        </Svg>
      </View>
    );
  }

  return nodes.map(renderConnector);
}
