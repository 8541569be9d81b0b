import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDeleteEntry } from '../../../hooks/training/useEntryMutations';
import { goBack } from '../../../lib/navigation';
import type { OwnEntry } from '../../../services/training/entries';
import { confirmDeletion } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { Pill } from '../../common/Pill';
import { Screen } from '../../common/Screen';
import { Row } from '../../common/Stack';
import { EntryFeedback } from '../../gyms/EntryFeedback';
import { FailedSyncNotice } from '../FailedSyncNotice';
import { SyncPill } from '../SyncPill';
import { EntryContent } from './EntryContent';

const VISIBILITY_ICONS = { private: 'lock', coaches: 'sports', followers: 'group' } as const;

export function OwnEntryScreen({ entry }: { entry: OwnEntry }): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const deleteEntry = useDeleteEntry();

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('training.entry.deleteTitle'),
      t('training.entry.deleteMessage'),
    );
    if (!isConfirmed) return;
    deleteEntry.mutate(entry.id, {
      onSuccess: () => {
        showToast('success', t('training.entry.deleted'));
        goBack();
      },
    });
  }

  return (
    <Screen
      isScrollable
      header={
        <BackHeader title={t('training.entry.title')}>
          <IconButton
            icon="edit"
            label={t('common.actions.edit')}
            onPress={() => router.push(`/entries/edit?entryId=${entry.id}`)}
          />
          <IconButton
            icon="delete-outline"
            label={t('common.actions.delete')}
            onPress={() => void handleDelete()}
          />
        </BackHeader>
      }
      footer={
        <Button
          label={t('training.share.title')}
          icon="ios-share"
          size="large"
          onPress={() => router.push(`/entries/share?entryId=${entry.id}`)}
        />
      }
    >
      {entry.syncStatus === 'failed' && (
        <FailedSyncNotice message={t('training.sync.failedMessage', { count: 1 })} />
      )}
      {entry.syncStatus === 'pending' && (
        <Notice tone="warning" icon="cloud-queue" message={t('training.sync.pendingMessage')} />
      )}
      <EntryContent
        entry={entry}
        showsDifferences
        byline={
          <Row gap="xs" isWrapping>
            <Pill
              label={t(`training.visibility.${entry.visibility}`)}
              icon={VISIBILITY_ICONS[entry.visibility]}
            />
            <SyncPill status={entry.syncStatus} />
          </Row>
        }
      />
      {uid !== null && entry.syncStatus === 'synced' && (
        <EntryFeedback entryId={entry.id} ownerId={uid} />
      )}
    </Screen>
  );
}
