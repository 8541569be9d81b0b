import { countEntrants, getPodium, type Bracket } from '@onetwo/domain/tournaments/brackets';
import { findOwnCorner } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { Pill } from '../../common/Pill';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GUTTER, spacing } from '../../theme/tokens';
import { formatCategory } from '../boutLabels';
import type { BoutListProps } from '../bouts/BoutOrderList';
import { NoMatchState } from '../bouts/NoMatchState';
import { BracketDiagram } from './BracketDiagram';

function PodiumRow({ bracket }: { bracket: Bracket }): ReactElement | null {
  const { t } = useTranslation();
  const podium = getPodium(bracket);
  if (!podium || bracket.isMatchedBout) return null;
  const { champion, runnerUp, thirds } = podium;
  return (
    <Row gap="xs" isWrapping style={styles.gutter}>
      <Pill
        tone="primary"
        icon="emoji-events"
        label={`${t('tournaments.brackets.champion')} ${champion.name}`}
      />
      {runnerUp && <Pill label={`${t('tournaments.brackets.runnerUp')} ${runnerUp.name}`} />}
      {thirds.length > 0 && (
        <Pill
          label={`${t(thirds.length > 1 ? 'tournaments.brackets.jointThird' : 'tournaments.brackets.third')} ${thirds.map(({ name }) => name).join(' · ')}`}
        />
      )}
    </Row>
  );
}

/** Every bracket, the viewer's own first. */
export function BracketList({
  index,
  viewer,
  isMatch,
  header,
  onSelectBout,
  onScroll,
}: BoutListProps): ReactElement {
  const { t } = useTranslation();
  const isOwnBracket = ({ rounds }: Bracket): boolean =>
    rounds.flat().some((bout) => findOwnCorner(bout, viewer) !== null);
  const brackets = index.brackets.filter(({ rounds }) => !isMatch || rounds.flat().some(isMatch));
  return (
    <List
      data={[
        ...brackets.filter(isOwnBracket),
        ...brackets.filter((bracket) => !isOwnBracket(bracket)),
      ]}
      keyExtractor={({ final }) => final.id}
      getItemType={({ rounds }) => rounds.length}
      onScroll={onScroll}
      hasSearchHeader
      ListHeaderComponent={header}
      ListEmptyComponent={
        isMatch ? (
          <NoMatchState />
        ) : (
          <EmptyState
            icon="account-tree"
            title={t('tournaments.brackets.empty.title')}
            message={t('tournaments.brackets.empty.message')}
          />
        )
      }
      renderItem={({ item: bracket }) => (
        <Column gap="sm" style={styles.section}>
          <Row gap="sm" isWrapping style={styles.gutter}>
            <Text role="heading" variant="heading">
              {formatCategory(bracket.final)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('tournaments.brackets.entrantCount', { count: countEntrants(bracket) })}
            </Text>
            {isOwnBracket(bracket) && <Pill tone="primary" label={t('tournaments.own.bracket')} />}
          </Row>
          <PodiumRow bracket={bracket} />
          {/* Keyed, so that a recycled row does not keep another bracket's scroll offset. */}
          <BracketDiagram
            key={bracket.final.id}
            bracket={bracket}
            boutsById={index.boutsById}
            viewer={viewer}
            onSelectBout={onSelectBout}
          />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  gutter: { paddingHorizontal: GUTTER },
});
