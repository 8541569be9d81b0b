import { toLocalEntry } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useBlockedUserIds } from '../../../hooks/moderation/useBlockedUserIds';
import { useModerationActions } from '../../../hooks/moderation/useModerationActions';
import { useServerEntry } from '../../../hooks/training/useEntries';
import { showActionSheet } from '../../../store/dialogStore';
import { MemberLabel } from '../../account/MemberLabel';
import { BackHeader } from '../../common/BackHeader';
import { IconButton } from '../../common/IconButton';
import { ListSkeleton } from '../../common/ListSkeleton';
import { NotFoundState } from '../../common/NotFoundState';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { EntryFeedback } from '../../gyms/EntryFeedback';
import { EntryContent } from './EntryContent';

/** An entry as a follower or a coach sees it. */
export function ServerEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const serverEntry = useServerEntry(entryId);
  const blockedUserIds = useBlockedUserIds();
  const getModerationActions = useModerationActions();
  const ownerId = serverEntry.data?.userId;
  const notFound = <NotFoundState message={t('training.entry.notFound')} />;

  function showOwnerActions(userId: string): void {
    showActionSheet({
      actions: getModerationActions({ targetType: 'user', targetId: userId, ownerId: userId }),
    });
  }

  return (
    <Screen
      isScrollable
      onRefresh={serverEntry.refetch}
      header={
        <BackHeader title={t('training.entry.title')}>
          {ownerId !== undefined && ownerId !== uid && (
            <IconButton
              icon="more-horiz"
              label={t('common.actions.more')}
              onPress={() => showOwnerActions(ownerId)}
            />
          )}
        </BackHeader>
      }
    >
      <QueryView
        query={serverEntry}
        skeleton={<ListSkeleton rowCount={3} variant="card" hasGutter={false} />}
        notFound={notFound}
      >
        {(entry) =>
          blockedUserIds.has(entry.userId) ? (
            notFound
          ) : (
            <>
              <EntryContent
                entry={toLocalEntry(entry)}
                byline={<MemberLabel userId={entry.userId} showsAvatar isLink />}
              />
              <EntryFeedback entryId={entry.id} ownerId={entry.userId} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
