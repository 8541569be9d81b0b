import { addCalendarDays } from '@onetwo/domain/common/days';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDayEntries } from '../../../hooks/training/useEntries';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { EntryCard } from '../EntryCard';

interface DayEntriesSheetProps {
  date: string;
  today: string;
  /** Null closes the sheet. */
  onChangeDate: (date: string | null) => void;
}

/** The arrows correct a tap that missed its day, since the grid's cells are small. */
export function DayEntriesSheet({ date, today, onChangeDate }: DayEntriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { data: entries } = useDayEntries(date);
  const closeSheet = (): void => onChangeDate(null);

  function addEntry(): void {
    closeSheet();
    router.push(`/entries/edit?date=${date}`);
  }

  return (
    <Sheet isOpen onClose={closeSheet} title={formatDate(date)}>
      {entries?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} onOpen={closeSheet} />
      ))}
      {entries?.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.empty}>
          {t('training.grid.emptyDay')}
        </Text>
      )}
      <Row gap="sm">
        <IconButton
          icon="chevron-left"
          variant="outlined"
          label={t('training.grid.previousDay')}
          onPress={() => onChangeDate(addCalendarDays(date, -1))}
        />
        <Button
          label={t('training.grid.addEntry')}
          variant="tonal"
          onPress={addEntry}
          style={styles.add}
        />
        <IconButton
          icon="chevron-right"
          variant="outlined"
          label={t('training.grid.nextDay')}
          disabled={date >= today}
          onPress={() => onChangeDate(addCalendarDays(date, 1))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.xxl }, add: { flex: 1 } });
