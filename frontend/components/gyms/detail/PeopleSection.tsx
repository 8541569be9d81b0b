import type { Gym } from '@onetwo/domain/gyms/gym';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useRoster } from '../../../hooks/gyms/useRoster';
import { useBlockedUserIds } from '../../../hooks/moderation/useBlockedUserIds';
import { openSignInPrompt } from '../../../store/signInPromptStore';
import { ChipRow } from '../../common/ChipRow';
import { ListGroup } from '../../common/ListGroup';
import { ListSkeleton } from '../../common/ListSkeleton';
import { Notice } from '../../common/Notice';
import { Pill } from '../../common/Pill';
import { QueryView } from '../../common/QueryView';
import { GUTTER, spacing } from '../../theme/tokens';
import { RosterRow } from './RosterRow';
import { RosterTile } from './RosterTile';
import { Section, SectionMessage } from './Section';

const PREVIEW_COUNT = 5;

function RosterPreview({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const { query, userIds } = useRoster(gym, PREVIEW_COUNT);

  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton rowCount={1} variant="row" hasGutter={false} />}
    >
      {() =>
        userIds.length === 0 ? (
          <SectionMessage icon="groups" message={t('gyms.detail.noMembers')} />
        ) : (
          <ChipRow style={styles.tiles}>
            {userIds.map((userId) => (
              <RosterTile key={userId} userId={userId} />
            ))}
          </ChipRow>
        )
      }
    </QueryView>
  );
}

function GuestRoster({ memberCount }: { memberCount: number }): ReactElement {
  const { t } = useTranslation();
  if (memberCount === 0)
    return <SectionMessage icon="groups" message={t('gyms.detail.noMembers')} />;
  return (
    <Notice
      tone="neutral"
      icon="groups"
      message={t('gyms.detail.guestRoster', { count: memberCount })}
      action={{ label: t('common.actions.signIn'), onPress: openSignInPrompt }}
    />
  );
}

export function PeopleSection({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUid() === null;
  const coachIds = filterBlocked(gym.coachIds, useBlockedUserIds(), (coachId) => coachId);
  const hasMoreMembers = !isGuest && gym.memberCount > PREVIEW_COUNT;

  return (
    <Section
      title={t('gyms.detail.people')}
      onSeeAll={hasMoreMembers ? () => router.push(`/gyms/${gym.id}/members`) : undefined}
    >
      {coachIds.length > 0 && (
        <ListGroup>
          {coachIds.map((coachId) => (
            <RosterRow
              key={coachId}
              userId={coachId}
              trailing={<Pill tone="primary" label={t('gyms.roles.coach')} />}
            />
          ))}
        </ListGroup>
      )}
      {isGuest ? <GuestRoster memberCount={gym.memberCount} /> : <RosterPreview gym={gym} />}
    </Section>
  );
}

const styles = StyleSheet.create({ tiles: { marginTop: spacing.xs, marginHorizontal: -GUTTER } });
