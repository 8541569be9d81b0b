import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { translateReason } from '../../lib/errors';
import { Text } from './Text';

/** Shows an error reason, such as a schema's message, under its control. */
export function FieldError({ reason }: { reason?: string }): ReactElement | null {
  const { t } = useTranslation();
  const message = reason ? translateReason(reason, t) : null;

  useEffect(() => {
    // iOS ignores aria-live.
    if (message === null || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  if (message === null) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" isBold color="danger">
      {message}
    </Text>
  );
}
