import {
  getSeoulWeekday,
  listSlotsOfWeekday,
  WEEKDAYS,
  type ClassSlot,
  type Weekday,
} from '@onetwo/domain/gyms/timetable';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { WeekdayRow } from './WeekdayRow';

const MAX_DOT_COUNT = 5;

interface WeekdayTabProps {
  weekday: Weekday;
  slotCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function WeekdayTab({
  weekday,
  slotCount,
  isToday,
  isSelected,
  onPress,
}: WeekdayTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const styles = useStyles();
  const name = formatWeekday(weekday % 7);
  // Dots, because a number under a weekday reads as a date.
  const slotDots = '•'.repeat(Math.min(slotCount, MAX_DOT_COUNT)) || '–';
  const restingColor = isToday ? 'primaryText' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : restingColor;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={t('gyms.timetable.dayLabel', { weekday: name, count: slotCount })}
      onPress={onPress}
      style={[styles.tab, isToday && styles.todayTab, isSelected && styles.selectedTab]}
    >
      <Text variant="label" color={color} fontSize={14} numberOfLines={1}>
        {name}
      </Text>
      <Text variant="micro" color={color} fontSize={11} numberOfLines={1}>
        {isToday ? t('gyms.timetable.today') : slotDots}
      </Text>
    </Touchable>
  );
}

function SlotRow({ slot }: { slot: ClassSlot }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <View>
        <Text variant="numeralSmall">{slot.start}</Text>
        <Text variant="caption" color="textSecondary">{`– ${slot.end}`}</Text>
      </View>
      <View style={styles.accent} />
      <Text style={styles.title}>{slot.title}</Text>
    </View>
  );
}

export function WeekTimetable({ slots }: { slots: ClassSlot[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [today] = useState(() => getSeoulWeekday(Date.now()));
  const [selectedWeekday, setSelectedWeekday] = useState(today);
  const selectedSlots = listSlotsOfWeekday(slots, selectedWeekday);

  return (
    <Column gap="sm">
      <WeekdayRow role="tablist">
        {WEEKDAYS.map((weekday) => (
          <WeekdayTab
            key={weekday}
            weekday={weekday}
            slotCount={listSlotsOfWeekday(slots, weekday).length}
            isToday={weekday === today}
            isSelected={weekday === selectedWeekday}
            onPress={() => setSelectedWeekday(weekday)}
          />
        ))}
      </WeekdayRow>
      <Card isPadded={false}>
        {selectedSlots.map((slot, index) => (
          <Fragment key={slot.id}>
            {index > 0 && <Divider />}
            <SlotRow slot={slot} />
          </Fragment>
        ))}
        {selectedSlots.length === 0 && (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.empty}>
            {t('gyms.timetable.noClasses')}
          </Text>
        )}
      </Card>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  todayTab: { backgroundColor: colors.primaryTint },
  selectedTab: { backgroundColor: colors.primary },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  accent: {
    alignSelf: 'stretch',
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  title: { flex: 1 },
  empty: { padding: spacing.xxl },
}));
