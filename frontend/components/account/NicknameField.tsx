import { NICKNAME_MAX_LENGTH } from '@onetwo/domain/account/nickname';
import type { ReactElement } from 'react';
import { useNicknameStatus } from '../../hooks/account/useNicknameStatus';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Icon } from '../common/Icon';
import { TextField, type TextFieldProps } from '../common/TextField';
import { spacing } from '../theme/tokens';

const HINT_KEYS = {
  unknown: 'account.nickname.hint',
  taken: 'account.nickname.hint',
  checking: 'account.nickname.checking',
  available: 'account.nickname.available',
} as const;

interface NicknameFieldProps extends Pick<TextFieldProps, 'error' | 'onBlur' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Checks, as the user types, that no one else has the nickname. */
export function NicknameField({ error, ...props }: NicknameFieldProps): ReactElement {
  const { t } = useTranslation();
  const status = useNicknameStatus(props.value);
  return (
    <TextField
      {...props}
      label={t('account.nickname.label')}
      placeholder={t('account.nickname.placeholder')}
      characterLimit={NICKNAME_MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      hint={t(HINT_KEYS[status])}
      error={status === 'taken' ? 'account.errors.nicknameTaken' : error}
      trailing={
        status === 'available' &&
        !error && (
          <Icon name="check-circle" color="primaryText" style={{ marginRight: spacing.md }} />
        )
      }
    />
  );
}
