import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDeleteAccount } from '../../../hooks/moderation/useAccountData';
import { confirmAction } from '../../../store/dialogStore';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Checkbox } from '../../common/Checkbox';
import { Icon } from '../../common/Icon';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const REMOVED_ITEMS = ['profile', 'training', 'messages', 'media', 'relations'] as const;
const RETAINED_ITEMS = ['reports', 'bouts'] as const;

interface ConsequenceCardProps {
  title: string;
  items: string[];
  isRemoved: boolean;
}

function ConsequenceCard({ title, items, isRemoved }: ConsequenceCardProps): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {items.map((item) => (
          <Row key={item} gap="sm">
            <Icon
              name={isRemoved ? 'close' : 'check'}
              size={18}
              color={isRemoved ? 'danger' : 'textSecondary'}
            />
            <Text variant="bodySmall" style={styles.item}>
              {item}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

function MemberDeletionScreen({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const [deletesContent, setDeletesContent] = useState(false);
  const { mutate: deleteAccount, isPending } = useDeleteAccount(uid);
  const removedItems = deletesContent ? ([...REMOVED_ITEMS, 'content'] as const) : REMOVED_ITEMS;
  const retainedItems = deletesContent ? RETAINED_ITEMS : (['content', ...RETAINED_ITEMS] as const);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('common.actions.delete'),
      icon: 'delete-forever',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount({ deletesContent });
  }

  return (
    <Screen
      isScrollable
      header={<BackHeader title={t('settings.deletion.title')} />}
      footer={
        <Column gap="xs">
          <Checkbox
            label={t('settings.deletion.deletesContent')}
            isChecked={deletesContent}
            onChange={setDeletesContent}
          />
          <Button
            variant="danger"
            size="large"
            label={t('settings.deletion.submit')}
            isLoading={isPending}
            onPress={confirmDeletion}
          />
        </Column>
      }
    >
      <Column gap="xs">
        <Text variant="title">{t('settings.deletion.heading')}</Text>
        <Text variant="body" color="textSecondary">
          {t('settings.deletion.description')}
        </Text>
      </Column>
      <ConsequenceCard
        isRemoved
        title={t('settings.deletion.removedTitle')}
        items={removedItems.map((item) => t(`settings.deletion.removed.${item}`))}
      />
      <ConsequenceCard
        isRemoved={false}
        title={t('settings.deletion.retainedTitle')}
        items={retainedItems.map((item) => t(`settings.deletion.retained.${item}`))}
      />
      <Notice
        tone="info"
        icon="file-download"
        message={t('settings.deletion.exportHint')}
        action={{
          label: t('settings.export.title'),
          onPress: () => router.push('/settings/export'),
        }}
      />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('settings.deletion.title')}>
      {(uid) => <MemberDeletionScreen uid={uid} />}
    </MemberGate>
  );
}

const styles = StyleSheet.create({ item: { flex: 1 } });
