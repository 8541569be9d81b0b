import type { RingDay } from '@onetwo/domain/tournaments/bout';
import { listTournamentDates, type Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { ChoiceField } from '../../common/ChoiceField';

interface RingDayFieldsProps {
  tournament: Tournament;
  value: RingDay;
  onChange: (ringDay: RingDay) => void;
  showsDay?: boolean;
  showsRing?: boolean;
}

/** Each field appears only if the tournament offers a choice. */
export function RingDayFields({
  tournament,
  value: { date, ring },
  onChange,
  showsDay = true,
  showsRing = true,
}: RingDayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = listTournamentDates(tournament);
  return (
    <>
      {showsDay && dates.length > 1 && (
        <ChoiceField
          label={t('tournaments.boutForm.date')}
          options={dates.map((value) => ({ value, label: formatDate(value) }))}
          value={date}
          onChange={(nextDate) => onChange({ date: nextDate, ring })}
        />
      )}
      {showsRing && tournament.rings.length > 1 && (
        <ChoiceField
          label={t('tournaments.boutForm.ring')}
          options={tournament.rings.map((value) => ({
            value,
            label: t('tournaments.bout.ring', { ring: value }),
          }))}
          value={ring}
          onChange={(nextRing) => onChange({ date, ring: nextRing })}
        />
      )}
    </>
  );
}
