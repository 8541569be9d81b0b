import { getTextLength } from '@onetwo/domain/common/text';
import {
  boardSchema,
  POST_BODY_MAX_LENGTH,
  POST_TITLE_MAX_LENGTH,
  type Board,
} from '@onetwo/domain/community/post';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { PostFormControl } from '../../hooks/community/usePostForm';
import { Chip } from '../common/Chip';
import { ChoiceField } from '../common/ChoiceField';
import { Divider } from '../common/Divider';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { textVariants } from '../theme/typography';

/** The fraction of its limit from which an input shows its counter. */
const COUNTER_THRESHOLD = 0.8;

/** Offers every board until one is chosen, then only that one, which leaves room to write. */
function BoardField({ control }: { control: PostFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'board' });
  const [isChanging, setIsChanging] = useState(false);

  function selectBoard(board: Board): void {
    field.onChange(board);
    setIsChanging(false);
  }

  if (field.value !== null && !isChanging) {
    return (
      <Row>
        <Chip
          isSelected
          label={t(`community.boards.${field.value}`)}
          trailingIcon="expand-more"
          onPress={() => setIsChanging(true)}
        />
      </Row>
    );
  }
  return (
    <ChoiceField
      label={t('community.compose.board')}
      options={boardSchema.options.map((value) => ({
        value,
        label: t(`community.boards.${value}`),
      }))}
      value={field.value}
      onChange={selectBoard}
      error={fieldState.error?.message}
    />
  );
}

interface PostInputProps extends TextInputProps {
  control: PostFormControl;
  name: 'title' | 'body';
  characterLimit: number;
}

/** An input without a box, set in the type that the published post has. */
function PostInput({
  control,
  name,
  characterLimit,
  style,
  ...props
}: PostInputProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const textLength = getTextLength(value);
  return (
    <View>
      <TextInput
        {...props}
        ref={ref}
        aria-label={t(`community.compose.${name}`)}
        placeholder={t(`community.compose.${name}Placeholder`)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        // An invalid input shrinks to its text, which brings its error next to it.
        style={[style, fieldState.invalid && { minHeight: MIN_TOUCH_SIZE }]}
      />
      {textLength >= characterLimit * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          align="right"
          color={textLength > characterLimit ? 'danger' : 'textSecondary'}
        >
          {`${textLength}/${characterLimit}`}
        </Text>
      )}
      <FieldError reason={fieldState.error?.message} />
    </View>
  );
}

interface PostFieldsProps {
  control: PostFormControl;
  onBodySelectionChange: TextInputProps['onSelectionChange'];
}

export function PostFields({ control, onBodySelectionChange }: PostFieldsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      <BoardField control={control} />
      <PostInput
        control={control}
        name="title"
        characterLimit={POST_TITLE_MAX_LENGTH}
        style={styles.title}
      />
      <Divider />
      <PostInput
        multiline
        scrollEnabled={false}
        control={control}
        name="body"
        characterLimit={POST_BODY_MAX_LENGTH}
        onSelectionChange={onBodySelectionChange}
        style={styles.body}
      />
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  fields: { gap: spacing.sm },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: Math.round(textVariants.heading.fontSize * fontScale),
    fontWeight: textVariants.heading.fontWeight,
  },
  body: {
    minHeight: 200,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    lineHeight: Math.round(textVariants.body.lineHeight * fontScale),
    textAlignVertical: 'top',
  },
}));
