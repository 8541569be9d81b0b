import { getAdvancingEntrant, type Bout } from '@onetwo/domain/tournaments/bout';
import { getBracketLayout, type BracketNode } from '@onetwo/domain/tournaments/bracketLayout';
import type { Bracket } from '@onetwo/domain/tournaments/brackets';
import type { Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GUTTER, spacing } from '../../theme/tokens';
import { MAX_SYSTEM_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { formatCornerName, formatRoundSize } from '../boutLabels';
import { BracketConnectors } from './BracketConnectors';
import { COLUMN_GAP, getBracketMetrics, getColumnLeft } from './bracketMetrics';
import { BoutNode, ByeNode } from './BracketNodeView';
import { ChampionNode } from './ChampionNode';

interface BracketDiagramProps {
  bracket: Bracket;
  boutsById: ReadonlyMap<string, Bout>;
  viewer: Viewer;
  onSelectBout?: (boutId: string) => void;
}

/** Scrolls from edge to edge, so its parent must not have a gutter. */
export function BracketDiagram({
  bracket,
  boutsById,
  viewer,
  onSelectBout,
}: BracketDiagramProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const textScale = useTheme().fontScale * Math.min(window.fontScale, MAX_SYSTEM_FONT_SCALE);
  const roundCount = bracket.rounds.length;
  const metrics = getBracketMetrics(roundCount, window.width - 2 * GUTTER, textScale);
  const { nodes, links, height } = getBracketLayout(bracket, metrics.slotHeights);
  const championLeft = getColumnLeft(metrics, roundCount);
  const width = championLeft + metrics.championWidth;
  const championFrame: ViewStyle = {
    left: championLeft,
    top: (nodes.at(-1)?.centerY ?? 0) + metrics.captionHeight / 2 - metrics.cornerHeight,
    width: metrics.championWidth,
    height: 2 * metrics.cornerHeight,
  };

  function renderNode(node: BracketNode): ReactElement {
    const nodeHeight = node.kind === 'bout' ? metrics.nodeHeight : metrics.cornerHeight;
    const frame: ViewStyle = {
      left: getColumnLeft(metrics, node.column),
      top: node.centerY - nodeHeight / 2,
      width: metrics.nodeWidth,
      height: nodeHeight,
    };
    return (
      <View key={node.id} style={[styles.frame, frame]}>
        {node.kind === 'bye' ? (
          <ByeNode entrant={node.entrant} viewer={viewer} />
        ) : (
          <BoutNode
            bout={node.bout}
            redName={formatCornerName(t, node.bout, 'red', boutsById)}
            blueName={formatCornerName(t, node.bout, 'blue', boutsById)}
            captionHeight={metrics.captionHeight}
            viewer={viewer}
            onPress={onSelectBout}
          />
        )}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View>
        <Row style={styles.roundLabels}>
          {bracket.rounds.map((_, column) => (
            <Text
              key={column}
              variant="caption"
              isBold
              color="textSecondary"
              style={{ width: metrics.nodeWidth + COLUMN_GAP }}
            >
              {bracket.isMatchedBout
                ? t('tournaments.rounds.matchedBout')
                : formatRoundSize(t, 2 ** (roundCount - column))}
            </Text>
          ))}
        </Row>
        <View style={{ width, height }}>
          <BracketConnectors nodes={nodes} links={links} metrics={metrics} viewer={viewer} />
          {nodes.map(renderNode)}
          <View style={[styles.frame, championFrame]}>
            <ChampionNode
              champion={getAdvancingEntrant(bracket.final)}
              isMatchedBout={bracket.isMatchedBout}
            />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  roundLabels: { paddingLeft: spacing.xxs },
  frame: { position: 'absolute' },
});
