import type { Bout } from '@onetwo/domain/tournaments/bout';
import { getBoutRecord } from '@onetwo/domain/tournaments/boutRecord';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { findOwnCorner, type Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../theme/tokens';
import type { BoutIndex } from '../boutIndex';
import { OwnBoutCard } from './OwnBoutCard';
import { RecordOffer } from './RecordOffer';
import { TournamentModeOffer } from './TournamentModeOffer';

interface OwnBoutSectionProps {
  tournament: Tournament;
  index: BoutIndex;
  viewer: Viewer;
  ownBouts: Bout[];
  nextBout: Bout | undefined;
  now: number;
  onSelectBout: (boutId: string) => void;
}

export function OwnBoutSection({
  tournament,
  index,
  viewer,
  ownBouts,
  nextBout,
  now,
  onSelectBout,
}: OwnBoutSectionProps): ReactElement | null {
  const { uid } = viewer;
  if (uid === null || ownBouts.length === 0) return null;
  const nextCorner = nextBout && findOwnCorner(nextBout, viewer);
  const results = ownBouts.flatMap((bout) => {
    const corner = findOwnCorner(bout, viewer);
    return (corner && getBoutRecord(tournament, bout, corner)) ?? [];
  });
  return (
    <View>
      {nextCorner && (
        <OwnBoutCard
          tournament={tournament}
          index={index}
          bout={nextBout}
          corner={nextCorner}
          now={now}
          onPress={() => onSelectBout(nextBout.id)}
        />
      )}
      {/* One scrolling line, so that any number of offers leaves the bouts on the screen. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.offers}
        contentContainerStyle={styles.offersContent}
      >
        {results.map((result) => (
          <RecordOffer key={result.id} uid={uid} result={result} />
        ))}
        {nextCorner && <TournamentModeOffer tournament={tournament} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { marginHorizontal: -GUTTER },
  offersContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER },
});
