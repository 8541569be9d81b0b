import { calculateDistanceMeters, formatDistance } from '@onetwo/domain/gyms/directory';
import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useClassSlots } from '../../../hooks/gyms/useGymContent';
import { usePositionStore } from '../../../store/positionStore';
import { BannerFigure } from '../../common/BannerFigure';
import { Icon } from '../../common/Icon';
import { RingBanner } from '../../common/RingBanner';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { getMonogramColor } from '../../theme/fixedColors';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { GymMonogram } from '../GymMonogram';

export function GymSummary({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useTheme();
  const position = usePositionStore((state) => state.position);
  const classCount = useClassSlots(gym.id).data?.length ?? 0;

  const address = (
    <Row gap="sm" style={styles.address}>
      <Icon name="place" color="primaryText" />
      <Text variant="bodySmall" selectable style={styles.fill}>
        {gym.address}
      </Text>
      {position && (
        <Text variant="numeralSmall" color="primaryText">
          {formatDistance(calculateDistanceMeters(position, gym))}
        </Text>
      )}
    </Row>
  );

  return (
    <RingBanner backgroundColor={getMonogramColor(gym.id)} footer={address}>
      <Row gap="md">
        {!isCompact && (
          <View style={styles.monogram}>
            <GymMonogram gym={gym} size={52} />
          </View>
        )}
        <Column style={styles.fill}>
          <Text variant="title" role="heading" color="onBand">
            {gym.name}
          </Text>
          <Text variant="bodySmall" color="onBand">
            {gym.neighbourhood}
          </Text>
        </Column>
      </Row>
      <Row isWrapping style={styles.figures}>
        <BannerFigure label={t('gyms.detail.members')} value={gym.memberCount} />
        {classCount > 0 && (
          <BannerFigure label={t('gyms.coach.weeklyClasses')} value={classCount} />
        )}
        {gym.coachIds.length > 0 && (
          <Row gap="xs" style={styles.verification}>
            <Icon name="verified" size={16} color="onBand" />
            <Text variant="caption" isBold color="onBand">
              {t('gyms.hasCoach')}
            </Text>
          </Row>
        )}
      </Row>
    </RingBanner>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  monogram: { borderWidth: 2, borderColor: colors.onBand, borderRadius: radius.lg },
  figures: { alignItems: 'flex-end', columnGap: spacing.xxl, rowGap: spacing.sm },
  verification: { flexGrow: 1, justifyContent: 'flex-end' },
  address: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
