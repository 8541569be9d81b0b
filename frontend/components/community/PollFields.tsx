import { getSeoulDate } from '@onetwo/domain/common/calendar';
import {
  POLL_MAX_DURATION_DAYS,
  POLL_OPTION_MAX_COUNT,
  POLL_OPTION_MAX_LENGTH,
  POLL_OPTION_MIN_COUNT,
} from '@onetwo/domain/community/poll';
import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { PostFormControl } from '../../hooks/community/usePostForm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { SectionHeader } from '../common/SectionHeader';
import { Column, Row } from '../common/Stack';
import { spacing } from '../theme/tokens';

interface PollFieldsProps {
  control: PostFormControl;
  onRemove: () => void;
}

export function PollFields({ control, onRemove }: PollFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  const { fields, append, remove } = useFieldArray({ control, name: 'poll.options' });
  const endDate = useController({ control, name: 'poll.endDate' });
  return (
    <Card>
      <Column gap="md">
        <SectionHeader
          title={t('community.post.poll')}
          action={{ label: t('community.compose.removePoll'), onPress: onRemove }}
        />
        {fields.map(({ id, text }, index) => (
          <Row key={id} gap="xs" style={styles.option}>
            <View style={styles.optionField}>
              <FormTextField
                control={control}
                name={`poll.options.${index}.text`}
                label={t('community.compose.pollOption', { number: index + 1 })}
                autoFocus={index === 0 && text === ''}
                characterLimit={POLL_OPTION_MAX_LENGTH}
              />
            </View>
            {fields.length > POLL_OPTION_MIN_COUNT && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="remove-circle-outline"
                  color="textSecondary"
                  label={t('community.compose.removePollOption', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </Row>
        ))}
        {fields.length < POLL_OPTION_MAX_COUNT && (
          <Button
            variant="tonal"
            icon="add"
            label={t('community.compose.addPollOption')}
            onPress={() => append({ text: '' })}
          />
        )}
        <DateField
          label={t('community.compose.pollEndDate')}
          value={endDate.field.value}
          onChange={endDate.field.onChange}
          minDate={getSeoulDate(now)}
          maxDate={getSeoulDate(now + POLL_MAX_DURATION_DAYS * millisecondsInDay)}
          error={endDate.fieldState.error?.message}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'flex-start' },
  optionField: { flex: 1 },
  // Level with the input, below the field's label.
  removeButton: { paddingTop: spacing.xxl + spacing.xs },
});
