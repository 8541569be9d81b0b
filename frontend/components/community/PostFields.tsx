import {
  boardSchema,
  POST_BODY_MAX_LENGTH,
  POST_PHOTO_MAX_COUNT,
  POST_TITLE_MAX_LENGTH,
} from '@onetwo/domain/community/post';
import { parseYouTubeId } from '@onetwo/domain/media/youtube';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import type { PostFormControl } from '../../hooks/community/usePostForm';
import { useRegionName } from '../../hooks/region/useRegionName';
import { ChoiceField } from '../common/ChoiceField';
import { FormTextField } from '../common/FormTextField';
import { PickerField } from '../common/PickerField';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PhotoField } from '../media/PhotoField';
import { YouTubeThumbnail } from '../media/YouTubeThumbnail';
import { RegionSheet } from '../region/RegionSheet';
import { radius } from '../theme/tokens';

interface FieldProps {
  control: PostFormControl;
}

function VideoField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const youtubeId = parseYouTubeId(useWatch({ control, name: 'videoLink' }));
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="videoLink"
        label={t('community.compose.videoLink')}
        placeholder="https://youtu.be/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {youtubeId !== null && <YouTubeThumbnail youtubeId={youtubeId} style={styles.video} />}
    </Column>
  );
}

function RegionField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'regionCode' });
  const [isChoosing, setIsChoosing] = useState(false);
  const regionName = useRegionName(field.value);
  return (
    <Column gap="xs">
      <PickerField
        icon="place"
        label={t('community.compose.region')}
        placeholder={t('community.compose.regionPlaceholder')}
        text={regionName}
        onPress={() => setIsChoosing(true)}
        onClear={() => field.onChange(null)}
      />
      {regionName !== null && (
        <Text variant="caption" color="textSecondary">
          {t('community.compose.regionHint')}
        </Text>
      )}
      <RegionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onSelect={field.onChange}
      />
    </Column>
  );
}

interface PostFieldsProps extends FieldProps {
  onBodySelectionChange: TextInputProps['onSelectionChange'];
}

export function PostFields({ control, onBodySelectionChange }: PostFieldsProps): ReactElement {
  const { t } = useTranslation();
  const board = useController({ control, name: 'board' });
  const photos = useController({ control, name: 'photos' });
  return (
    <>
      <ChoiceField
        label={t('community.compose.board')}
        options={boardSchema.options.map((value) => ({
          value,
          label: t(`community.boards.${value}`),
        }))}
        value={board.field.value}
        onChange={board.field.onChange}
        error={board.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('community.compose.title')}
        placeholder={t('community.compose.titlePlaceholder')}
        characterLimit={POST_TITLE_MAX_LENGTH}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('community.compose.body')}
        placeholder={t('community.compose.bodyPlaceholder')}
        characterLimit={POST_BODY_MAX_LENGTH}
        onSelectionChange={onBodySelectionChange}
      />
      <PhotoField
        label={t('community.compose.photos')}
        hint={t('community.compose.photosHint')}
        photos={photos.field.value}
        onChange={photos.field.onChange}
        maxCount={POST_PHOTO_MAX_COUNT}
      />
      <VideoField control={control} />
      <RegionField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: 160, aspectRatio: 16 / 9, borderRadius: radius.md },
});
