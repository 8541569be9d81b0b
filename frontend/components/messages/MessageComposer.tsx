import { getTextLength } from '@onetwo/domain/common/text';
import { MESSAGE_MAX_LENGTH, messageTextSchema } from '@onetwo/domain/messages/message';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import type { Outbox } from '../../hooks/messages/useOutbox';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { translateReason } from '../../lib/errors';
import { playHaptic } from '../../lib/haptics';
import { requireMember } from '../../store/signInPromptStore';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';

const PHOTOS_PER_SEND = 5;

export function MessageComposer({ onSend }: { onSend: Outbox['send'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const { requestIfUndetermined } = useNotificationPermission();
  const [text, setText] = useState('');
  const [errorReason, setErrorReason] = useState<string | null>(null);
  const textLength = getTextLength(text);
  useDiscardGuard(textLength > 0);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorReason(null);
  }

  function sendText(): void {
    const result = messageTextSchema.safeParse(text);
    if (!result.success) {
      setErrorReason(result.error.issues[0]?.message ?? null);
      return;
    }
    onSend({ text: result.data, localPhoto: null });
    setText('');
    playHaptic('light');
    // The member now waits for a reply, which is when a push first becomes useful.
    void requestIfUndetermined();
  }

  async function sendPhotos(): Promise<void> {
    const photos = await pickPhotos(PHOTOS_PER_SEND);
    photos.forEach((localPhoto) => onSend({ text: '', localPhoto }));
  }

  return (
    <Column gap="xs">
      {errorReason !== null && (
        <Text variant="caption" color="danger" role="alert">
          {translateReason(errorReason)}
        </Text>
      )}
      {textLength > MESSAGE_MAX_LENGTH && (
        <Text
          variant="caption"
          color="danger"
          align="right"
        >{`${textLength}/${MESSAGE_MAX_LENGTH}`}</Text>
      )}
      <View style={styles.bar}>
        <IconButton
          icon="add-photo-alternate"
          label={t('messages.sendPhoto')}
          disabled={isPreparing}
          onPress={() => requireMember(sendPhotos)}
        />
        <TextInput
          multiline
          aria-label={t('messages.inputLabel')}
          placeholder={t('messages.inputPlaceholder')}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-upward"
          variant="filled"
          label={t('common.actions.send')}
          disabled={textLength === 0}
          onPress={() => requireMember(sendText)}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceMuted,
  },
}));
