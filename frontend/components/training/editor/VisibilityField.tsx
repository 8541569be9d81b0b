import { visibilitySchema, type LocalEntry, type Visibility } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useOwnProfile } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useStoreVisibilityChoice } from '../../../hooks/training/useEntryMutations';
import { ChoiceField } from '../../common/ChoiceField';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

export function VisibilityField({ control }: { control: Control<LocalEntry> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'visibility' });
  const storeChoice = useStoreVisibilityChoice();
  const isSuspended = useOwnProfile()?.suspended ?? false;
  const visibilities: Visibility[] = isSuspended ? ['private'] : visibilitySchema.options;

  function chooseVisibility(visibility: Visibility): void {
    field.onChange(visibility);
    storeChoice(visibility);
  }

  return (
    <Column gap="xs">
      <ChoiceField
        label={t('training.visibility.title')}
        options={visibilities.map((value) => ({ value, label: t(`training.visibility.${value}`) }))}
        value={field.value}
        onChange={chooseVisibility}
      />
      <Text variant="caption" color="textSecondary">
        {t(`training.visibility.hints.${field.value}`)}
      </Text>
    </Column>
  );
}
