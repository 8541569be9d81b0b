import { createSearchMatcher } from '@onetwo/domain/common/hangulSearch';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useProfiles } from '../../hooks/account/useProfiles';
import { useUid } from '../../hooks/account/useSession';
import { useDebouncedText } from '../../hooks/common/useDebouncedText';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useMemberSearch } from '../../hooks/profile/useMemberSearch';
import { Avatar } from '../account/Avatar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const PARTICIPANT_MAX_COUNT = 20;

interface MentionSuggestionsProps {
  typedMention: string;
  /** The members already in the conversation, who are offered first. */
  participantIds: string[];
  onChoose: (nickname: string) => void;
}

export function MentionSuggestions({
  typedMention,
  participantIds,
  onChoose,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const uid = useUid();
  const participants = useProfiles([...new Set(participantIds)].slice(0, PARTICIPANT_MAX_COUNT));
  const { data: foundMembers = [] } = useMemberSearch(useDebouncedText(typedMention));
  const matchesNickname = createSearchMatcher(typedMention);
  const membersById = new Map(
    [...participants, ...foundMembers].map((member) => [member.id, member]),
  );
  const suggestions = [...membersById.values()].filter(
    ({ id, nickname }) => id !== uid && matchesNickname(nickname),
  );
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {suggestions.map(({ id, nickname }) => (
        <Touchable
          key={id}
          label={t('community.comments.mention', { nickname })}
          onPress={() => onChoose(nickname)}
          style={styles.suggestion}
        >
          <Avatar userId={id} size={28} />
          <Text variant="label">{nickname}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
