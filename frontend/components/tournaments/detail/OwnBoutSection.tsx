import type { Bout } from '@onetwo/domain/tournaments/bout';
import { getBoutRecord } from '@onetwo/domain/tournaments/boutRecord';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { findOwnCorner, type Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { Column } from '../../common/Stack';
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
    <Column gap="sm">
      {nextCorner && (
        <>
          <OwnBoutCard
            tournament={tournament}
            index={index}
            bout={nextBout}
            corner={nextCorner}
            now={now}
            onPress={() => onSelectBout(nextBout.id)}
          />
          <TournamentModeOffer tournament={tournament} />
        </>
      )}
      {results.map((result) => (
        <RecordOffer key={result.id} uid={uid} result={result} />
      ))}
    </Column>
  );
}
