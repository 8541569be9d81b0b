import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExportData } from '../../../hooks/moderation/useAccountData';
import type { ExportFormat } from '../../../services/moderation/exportData';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

function ExportCard({ uid, format }: { uid: string; format: ExportFormat }): ReactElement {
  const { t } = useTranslation();
  const { mutate: exportData, isPending } = useExportData(uid);
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md">
          <IconTile
            icon={format === 'json' ? 'folder-zip' : 'table-chart'}
            tone="primary"
            size={48}
          />
          <Column gap="xxs" style={styles.description}>
            <Text variant="subheading">{t(`settings.export.${format}Title`)}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`settings.export.${format}Hint`)}
            </Text>
          </Column>
        </Row>
        <Button
          variant="tonal"
          icon="file-download"
          label={t(`settings.export.${format}Action`)}
          isLoading={isPending}
          onPress={() => exportData(format)}
        />
      </Column>
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.export.title');
  return (
    <MemberGate title={title}>
      {(uid) => (
        <Screen isScrollable header={<BackHeader title={title} />}>
          <Text variant="body" color="textSecondary">
            {t('settings.export.description')}
          </Text>
          <ExportCard uid={uid} format="json" />
          <ExportCard uid={uid} format="csv" />
          <Notice tone="neutral" icon="lock-outline" message={t('settings.export.privacyNote')} />
        </Screen>
      )}
    </MemberGate>
  );
}

const styles = StyleSheet.create({ description: { flex: 1 } });
