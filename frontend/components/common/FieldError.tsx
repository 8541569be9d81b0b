import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateReason } from '../../lib/errors';
import { Text } from './Text';

/** Shows an error reason, such as a schema's message, under its control. */
export function FieldError({ reason }: { reason?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" isBold color="danger">
      {translateReason(reason, t)}
    </Text>
  );
}
