import type { Block } from '@onetwo/domain/moderation/block';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useUnblockMember } from '../../../hooks/moderation/useBlockMutations';
import { useBlocks } from '../../../hooks/moderation/useBlocks';
import { confirmAction } from '../../../store/dialogStore';
import { MemberRow } from '../../account/MemberRow';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListGroup } from '../../common/ListGroup';
import { ListSkeleton } from '../../common/ListSkeleton';
import { MemberGate } from '../../common/MemberGate';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';

function BlockedMemberRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { mutate: unblockMember } = useUnblockMember();

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('moderation.block.unblockTitle'),
      message: t('moderation.block.unblockMessage'),
      confirmLabel: t('moderation.block.unblock'),
    });
    if (isConfirmed) unblockMember(block);
  }

  return (
    <ListGroup>
      <MemberRow
        userId={block.blockedId}
        subtitle={t('moderation.block.blockedOn', { date: formatShortDate(block.createdAt) })}
        onPress={confirmUnblock}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('moderation.block.unblock')}
            onPress={confirmUnblock}
          />
        }
      />
    </ListGroup>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocksQuery = useBlocks();
  const title = t('moderation.block.listTitle');
  return (
    <MemberGate title={title}>
      {(uid) => (
        <Screen header={<BackHeader title={title} />}>
          <QueryView query={blocksQuery} skeleton={<ListSkeleton rowCount={4} variant="card" />}>
            {(blocks) => (
              <List
                hasGutter
                gap="sm"
                data={blocks
                  .filter(({ blockerId }) => blockerId === uid)
                  .sort((first, second) => second.createdAt - first.createdAt)}
                keyExtractor={({ blockedId }) => blockedId}
                renderItem={({ item }) => <BlockedMemberRow block={item} />}
                ListEmptyComponent={
                  <EmptyState
                    icon="block"
                    title={t('moderation.block.emptyTitle')}
                    message={t('moderation.block.emptyMessage')}
                  />
                }
              />
            )}
          </QueryView>
        </Screen>
      )}
    </MemberGate>
  );
}
