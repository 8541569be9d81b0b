import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTextSegments, type TextTarget } from '../../hooks/community/useTextSegments';
import { showErrorToast } from '../../store/toastStore';
import { Text } from '../common/Text';

function openTarget(target: TextTarget): void {
  if (target.kind === 'link') openBrowserAsync(target.url).catch(showErrorToast);
  else router.push({ pathname: '/members/[userId]', params: { userId: target.userId } });
}

interface LinkedTextProps {
  text: string;
  mentionedUserIds: string[];
  variant: 'body' | 'bodySmall';
}

/** A member's text, with tappable mentions and web links. */
export function LinkedText({ text, mentionedUserIds, variant }: LinkedTextProps): ReactElement {
  const segments = useTextSegments(text, mentionedUserIds);
  return (
    <Text variant={variant}>
      {segments.map(({ text: segmentText, target }, index) =>
        target === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            variant={variant}
            color="primaryText"
            isBold={target.kind === 'member'}
            style={target.kind === 'link' && { textDecorationLine: 'underline' }}
            onPress={() => openTarget(target)}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}
