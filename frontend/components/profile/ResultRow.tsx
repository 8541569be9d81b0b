import type { FightResult } from '@onetwo/domain/profile/fightResult';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { requireMember } from '../../store/signInPromptStore';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/tokens';

interface ResultRowProps {
  result: FightResult;
  isOwner: boolean;
}

export function ResultRow({ result, isOwner }: ResultRowProps): ReactElement {
  const { id, tournamentName, date, weightClass, outcome, method, opponentName } = result;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate } = useFormat();
  const isWin = outcome === 'win';
  const openEditor = (): void => requireMember(() => router.push(`/results/edit?resultId=${id}`));

  return (
    <Card onPress={isOwner ? openEditor : undefined}>
      <Row gap="md">
        <View
          role="img"
          aria-label={t(`profile.outcomes.${outcome}`)}
          style={[styles.outcome, isWin && styles.win]}
        >
          <Text variant="heading" color={isWin ? 'onPrimary' : 'textSecondary'}>
            {t(`profile.outcomeMarks.${outcome}`)}
          </Text>
        </View>
        <Column gap="xs" style={styles.details}>
          <Text variant="subheading" numberOfLines={2}>
            {tournamentName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatFullDate(date)}
          </Text>
          <Row gap="xs" isWrapping>
            <Pill label={t(`profile.methods.${method}`)} tone={isWin ? 'primary' : 'neutral'} />
            <Pill label={weightClass} tone="neutral" />
            {opponentName !== '' && (
              <Text variant="caption" color="textSecondary">
                {t('profile.result.versus', { opponentName })}
              </Text>
            )}
          </Row>
        </Column>
        {isOwner && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outcome: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  win: { backgroundColor: colors.primary },
  details: { flex: 1 },
}));
