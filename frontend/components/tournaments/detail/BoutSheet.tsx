import { getSeoulDate } from '@onetwo/domain/common/calendar';
import {
  CORNERS,
  getEntrant,
  listEntrants,
  type Bout,
  type Corner,
} from '@onetwo/domain/tournaments/bout';
import { isBoutPending } from '@onetwo/domain/tournaments/ringSchedule';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useBoutCountdown } from '../../../hooks/tournaments/useBoutCountdown';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import type { BoutIndex } from '../boutIndex';
import { formatBoutTitle, formatSlot, formatTiedResult } from '../boutLabels';
import { CornerCard } from '../bouts/CornerCard';

interface BoutSheetProps {
  tournament: Tournament;
  index: BoutIndex;
  bout: Bout;
  viewer: Viewer;
  now: number;
  /** Null withdraws the viewer's claim. */
  onClaim: (entrantId: string | null) => void;
  onClose: () => void;
}

export function BoutSheet({
  tournament,
  index,
  bout,
  viewer,
  now,
  onClaim,
  onClose,
}: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { summary, basis, isInProgress } = useBoutCountdown({
    tournament,
    bouts: index.bouts,
    bout,
    now,
  });
  const tiedResult = formatTiedResult(t, bout);
  const isLinked =
    viewer.uid !== null &&
    index.bouts.flatMap(listEntrants).some(({ userId }) => userId === viewer.uid);
  const canClaim = !isLinked && listEntrants(bout).some(({ userId }) => userId === null);

  function renderClaimButton(corner: Corner): ReactElement | null {
    const entrant = getEntrant(bout, corner);
    if (entrant && entrant.id === viewer.claimedEntrantId) {
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('tournaments.claim.withdraw')}
          onPress={() => onClaim(null)}
        />
      );
    }
    if (!canClaim || entrant?.userId !== null) return null;
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('tournaments.claim.action')}
        onPress={() => onClaim(entrant.id)}
      />
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={formatSlot(t, bout)}>
      <Text variant="bodySmall" color="textSecondary">
        {formatDate(bout.date)} · {formatBoutTitle(t, bout, index.roundSizes.get(bout.id))}
      </Text>
      <Row gap="sm">
        {CORNERS.map((corner) => (
          <CornerCard key={corner} bout={bout} corner={corner} boutsById={index.boutsById}>
            {renderClaimButton(corner)}
          </CornerCard>
        ))}
      </Row>
      {tiedResult && <Notice tone="warning" icon="balance" message={tiedResult} />}
      {isBoutPending(tournament, bout, getSeoulDate(now)) && (
        <Notice
          tone="neutral"
          icon="schedule"
          title={isInProgress ? undefined : summary}
          message={isInProgress ? summary : t(`tournaments.own.basis.${basis}`)}
        />
      )}
      {canClaim && (
        <Text variant="caption" color="textSecondary">
          {t('tournaments.claim.explanation')}
        </Text>
      )}
    </Sheet>
  );
}
