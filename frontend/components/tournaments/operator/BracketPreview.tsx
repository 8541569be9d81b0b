import type { BoutSlot, Entrant } from '@onetwo/domain/tournaments/bout';
import { generateBracket } from '@onetwo/domain/tournaments/generateBracket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { ANONYMOUS_VIEWER } from '../../../hooks/tournaments/useViewer';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { GUTTER, spacing } from '../../theme/tokens';
import { createBoutIndex } from '../boutIndex';
import { BracketDiagram } from '../brackets/BracketDiagram';

interface BracketPreviewProps {
  entrants: Entrant[];
  firstSlot: BoutSlot;
  onRedraw: () => void;
}

export function BracketPreview({
  entrants,
  firstSlot,
  onRedraw,
}: BracketPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { bouts, boutsById, brackets } = createBoutIndex(
    generateBracket({
      ...firstSlot,
      entrants,
      bracketId: 'preview',
      division: '',
      weightClass: '',
    }),
  );
  return (
    <View>
      <SectionHeader
        title={t('tournaments.bracketForm.preview')}
        action={{ label: t('tournaments.bracketForm.redraw'), onPress: onRedraw }}
      />
      {brackets.map((bracket) => (
        <View key={bracket.final.id}>
          <Text variant="bodySmall" color="textSecondary">
            {t('tournaments.bracketForm.summary', {
              entrantCount: entrants.length,
              boutCount: bouts.length,
              byeCount: 2 ** bracket.rounds.length - entrants.length,
            })}
          </Text>
          <View style={styles.diagram}>
            <BracketDiagram bracket={bracket} boutsById={boutsById} viewer={ANONYMOUS_VIEWER} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ diagram: { marginHorizontal: -GUTTER, marginTop: spacing.md } });
