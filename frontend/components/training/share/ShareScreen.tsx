import { badgeCodeSchema } from '@onetwo/domain/training/badges';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnEntry } from '../../../hooks/training/useEntries';
import { BackHeader } from '../../common/BackHeader';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { BadgeSheet } from '../BadgeSheet';
import { ShareComposer } from './ShareComposer';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId = '', badges = '' } = useLocalSearchParams<{
    entryId?: string;
    badges?: string;
  }>();
  const entry = useOwnEntry(entryId);
  const [newBadges, setNewBadges] = useState(() =>
    badgeCodeSchema.options.filter((code) => badges.split(',').includes(code)),
  );
  const [nextBadge, ...laterBadges] = newBadges;

  return (
    <Screen header={<BackHeader title={t('training.share.title')} isClose />}>
      <QueryView query={entry} skeleton={<ListSkeleton rowCount={1} variant="card" />}>
        {(data) => (
          <>
            <ShareComposer entry={data} />
            {nextBadge && (
              <BadgeSheet
                key={nextBadge}
                code={nextBadge}
                status="justEarned"
                onClose={() => setNewBadges(laterBadges)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
