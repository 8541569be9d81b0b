import {
  getSeoulWeekday,
  listSlotsOfWeekday,
  WEEKDAYS,
  type ClassSlot,
} from '@onetwo/domain/gyms/timetable';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Card } from '../../common/Card';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

interface WeekAgendaProps {
  slots: ClassSlot[];
  onPressSlot: (slot: ClassSlot) => void;
}

/** The whole week, a card a day, so that a coach sees its gaps without switching days. */
export function WeekAgenda({ slots, onPressSlot }: WeekAgendaProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const styles = useStyles();
  const [today] = useState(() => getSeoulWeekday(Date.now()));

  return (
    <Column gap="sm">
      {WEEKDAYS.map((weekday) => {
        const daySlots = listSlotsOfWeekday(slots, weekday);
        const isToday = weekday === today;
        return (
          <Card key={weekday} isPadded={false} style={styles.card}>
            <View style={[styles.weekday, isToday && styles.today]}>
              <Text
                role="heading"
                variant="label"
                isBold
                color={isToday ? 'onPrimary' : 'primaryText'}
              >
                {formatWeekday(weekday)}
              </Text>
              {isToday && (
                <Text variant="micro" color="onPrimary">
                  {t('gyms.timetable.today')}
                </Text>
              )}
            </View>
            <View style={styles.slots}>
              {daySlots.map((slot, index) => (
                <Touchable
                  key={slot.id}
                  onPress={() => onPressSlot(slot)}
                  style={[styles.slot, index > 0 && styles.laterSlot]}
                >
                  <Text variant="label" style={styles.title}>
                    {slot.title}
                  </Text>
                  <Text variant="numeralSmall" color="textSecondary">
                    {`${slot.start}–${slot.end}`}
                  </Text>
                </Touchable>
              ))}
              {daySlots.length === 0 && (
                <Text variant="bodySmall" color="textSecondary" style={styles.empty}>
                  {t('gyms.timetable.noClasses')}
                </Text>
              )}
            </View>
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors, fontScale, isCompact }) => ({
  card: { flexDirection: 'row' },
  weekday: {
    minWidth: 52 * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  today: { backgroundColor: colors.primary },
  slots: { flex: 1, paddingHorizontal: spacing.md },
  slot: {
    flexDirection: isCompact ? 'column' : 'row',
    alignItems: isCompact ? 'flex-start' : 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  laterSlot: { borderTopWidth: 1, borderTopColor: colors.border },
  empty: { paddingVertical: spacing.md },
}));
