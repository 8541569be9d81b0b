import { BADGE_TARGETS, badgeCodeSchema, type BadgeCode } from '@onetwo/domain/training/badges';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useBadgeCodes } from '../../hooks/training/useStatistics';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';

const MEDAL_WIDTH = 40;

/** The badges that a member has earned, as small medals on their profile. */
export function BadgeShelf({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: earnedBadges = [] } = useBadgeCodes(userId);
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);
  const sortedCodes = badgeCodeSchema.options.filter((code) => earnedBadges.includes(code));

  return (
    <Row>
      {sortedCodes.map((code) => {
        const { unit, length } = BADGE_TARGETS[code];
        const name = t(`training.streak.${unit}`, { count: length });
        return (
          <Touchable
            key={code}
            label={`${name}, ${t('training.badges.status.earned')}`}
            style={styles.badge}
            onPress={() => setOpenCode(code)}
          >
            <BadgeMedal code={code} isEarned width={MEDAL_WIDTH} />
          </Touchable>
        );
      })}
      {openCode && <BadgeSheet code={openCode} status="earned" onClose={() => setOpenCode(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
