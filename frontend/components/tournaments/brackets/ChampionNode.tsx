import type { Entrant } from '@onetwo/domain/tournaments/bout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';

interface ChampionNodeProps {
  champion: Entrant | null;
  isMatchedBout: boolean;
}

export function ChampionNode({ champion, isMatchedBout }: ChampionNodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.node, champion && styles.decided]}>
      <Icon
        name={isMatchedBout ? 'military-tech' : 'emoji-events'}
        size={26}
        color={champion ? 'onBand' : 'borderStrong'}
      />
      <Text
        variant="micro"
        color={champion ? 'onBand' : 'textSecondary'}
        align="center"
        numberOfLines={2}
      >
        {champion?.name ??
          t(isMatchedBout ? 'tournaments.brackets.winner' : 'tournaments.brackets.champion')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  node: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  decided: { borderStyle: 'solid', borderColor: colors.band, backgroundColor: colors.band },
}));
