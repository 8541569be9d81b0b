import { completeMention, getTypedMention } from '@onetwo/domain/community/mentions';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface MentionInput {
  /** The text between the at sign and the cursor, or null outside a mention. */
  typedMention: string | null;
  onSelectionChange: TextInputProps['onSelectionChange'];
  chooseNickname: (nickname: string) => void;
}

/** Follows the cursor of a text input. It never rewrites typed text, which would break Hangul. */
export function useMentionInput(text: string, onChangeText: (text: string) => void): MentionInput {
  const [selectionEnd, setSelectionEnd] = useState(text.length);
  const cursorIndex = Math.min(selectionEnd, text.length);
  return {
    typedMention: getTypedMention(text, cursorIndex),
    onSelectionChange: ({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end),
    chooseNickname: (nickname) => {
      const completion = completeMention(text, cursorIndex, nickname);
      setSelectionEnd(completion.cursorIndex);
      onChangeText(completion.text);
    },
  };
}
