import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useRegionDetection } from '../../hooks/region/useRegionDetection';
import { useRegionName } from '../../hooks/region/useRegionName';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { spacing } from '../theme/tokens';

interface RegionDetectorProps {
  onConfirm: (regionCode: string) => void;
}

/** Finds the region from the phone's position, and asks the user to confirm it. */
export function RegionDetector({ onConfirm }: RegionDetectorProps): ReactElement {
  const { t } = useTranslation();
  const { data: detection, isPending, mutate: detectRegion } = useRegionDetection();
  const regionName = useRegionName(detection?.status === 'found' ? detection.regionCode : null);

  if (detection?.status === 'found') {
    return (
      <Card tone="primary" style={styles.result}>
        <Column aria-live="polite">
          <Text variant="bodySmall">{t('region.detected')}</Text>
          <Text variant="title">{regionName}</Text>
        </Column>
        <Button label={t('region.confirm')} onPress={() => onConfirm(detection.regionCode)} />
      </Card>
    );
  }

  const settingsAction = {
    label: t('common.actions.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Column gap="sm" style={styles.prompt}>
      <Button
        variant="tonal"
        icon="my-location"
        label={t('region.detect')}
        isLoading={isPending}
        onPress={detectRegion}
      />
      {detection ? (
        <Notice
          tone="warning"
          message={t(`region.failures.${detection.status}`)}
          action={detection.status === 'denied' ? settingsAction : undefined}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('region.privacy')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.xs },
  result: { gap: spacing.md, marginVertical: spacing.xs },
});
