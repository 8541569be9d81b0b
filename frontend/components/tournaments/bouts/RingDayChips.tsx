import type { RingDay } from '@onetwo/domain/tournaments/bout';
import { listTournamentDates, type Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { Divider } from '../../common/Divider';
import { spacing } from '../../theme/tokens';

interface RingDayChipsProps {
  tournament: Tournament;
  value: RingDay;
  onChange: (ringDay: RingDay) => void;
}

export function RingDayChips({
  tournament,
  value: { date, ring },
  onChange,
}: RingDayChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const dates = listTournamentDates(tournament);
  if (tournament.rings.length === 1 && dates.length === 1) return null;
  return (
    <ChipRow>
      {tournament.rings.map((option) => (
        <Chip
          key={option}
          label={t('tournaments.bout.ring', { ring: option })}
          isSelected={option === ring}
          onPress={() => onChange({ date, ring: option })}
        />
      ))}
      {dates.length > 1 && <Divider style={styles.divider} />}
      {dates.length > 1 &&
        dates.map((option) => (
          <Chip
            key={option}
            label={formatShortDate(option)}
            isSelected={option === date}
            onPress={() => onChange({ date: option, ring })}
          />
        ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 24, marginHorizontal: spacing.xs },
});
