import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import type { DistanceSort } from '../../../hooks/gyms/useDistanceSort';
import { showErrorToast } from '../../../store/toastStore';
import { Chip } from '../../common/Chip';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

interface SortControlsProps {
  distanceSort: DistanceSort;
  gymCount: number | undefined;
}

export function SortControls({ distanceSort, gymCount }: SortControlsProps): ReactElement {
  const { t } = useTranslation();
  const { origin, isDenied, isLocating, isUnavailable, sortByDistance, sortByName } = distanceSort;

  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <Chip
            size="small"
            label={t('gyms.directory.sortByName')}
            isSelected={origin === null}
            onPress={sortByName}
          />
          <Chip
            size="small"
            icon={isDenied ? 'location-disabled' : 'near-me'}
            label={t(isLocating ? 'gyms.directory.locating' : 'gyms.directory.sortByDistance')}
            isSelected={origin !== null}
            disabled={isDenied || isLocating}
            onPress={sortByDistance}
          />
        </Row>
        {gymCount !== undefined && (
          <Text variant="label" color="textSecondary" aria-live="polite">
            {t('gyms.gymCount', { count: gymCount })}
          </Text>
        )}
      </Row>
      {isDenied && (
        <Notice
          tone="neutral"
          icon="location-disabled"
          message={t('gyms.directory.locationDenied')}
          action={{
            label: t('common.actions.openSettings'),
            onPress: () => openSettings().catch(showErrorToast),
          }}
        />
      )}
      {isUnavailable && <Notice tone="warning" message={t('gyms.directory.locationUnavailable')} />}
    </>
  );
}
