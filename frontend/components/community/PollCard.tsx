import { calculatePercentages } from '@onetwo/domain/community/poll';
import type { Poll, Post } from '@onetwo/domain/community/post';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePollVote } from '../../hooks/community/usePollVote';
import { playHaptic } from '../../lib/haptics';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const BAR_ANIMATION = {
  animationName: { from: { transform: [{ scaleX: 0 }] } },
  animationDuration: 300,
} satisfies CSSAnimationProperties;

interface PollResultProps {
  option: string;
  percentage: number;
  isChosen: boolean;
}

function PollResult({ option, percentage, isChosen }: PollResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={t('community.poll.result', { option, percentage })}
      aria-selected={isChosen}
      style={[styles.option, isChosen && styles.chosenOption]}
    >
      <Animated.View
        style={[
          styles.bar,
          isChosen && styles.chosenBar,
          BAR_ANIMATION,
          { width: `${percentage}%` },
        ]}
      />
      <Text variant="bodySmall" isBold={isChosen} style={styles.optionText}>
        {option}
      </Text>
      {isChosen && <Icon name="check-circle" size={18} color="primaryText" />}
      <Text variant="numeralSmall" color={isChosen ? 'primaryText' : 'textSecondary'}>
        {percentage}%
      </Text>
    </View>
  );
}

/** Shows the options as buttons, and as filled bars after a vote or the end of the poll. */
export function PollCard({ post, poll }: { post: Post; poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const { votedIndex, voteCounts, castVote } = usePollVote(post, poll);
  const [openedAt] = useState(Date.now);
  const isClosed = openedAt >= poll.endsAt;
  const showsResults = isClosed || votedIndex !== null || post.status !== 'visible';
  const percentages = calculatePercentages(voteCounts);
  const voterCount = voteCounts.reduce((sum, count) => sum + count, 0);

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm" justify="space-between" isWrapping style={styles.heading}>
          <Row gap="xs">
            <Icon name="poll" color="primaryText" />
            <Text variant="label">
              {t(isClosed ? 'community.poll.closed' : 'community.post.poll')}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {t('community.poll.endsAt', { time: formatDateTime(poll.endsAt) })}
          </Text>
        </Row>
        {poll.options.map((option, index) =>
          showsResults ? (
            <PollResult
              key={index}
              option={option}
              percentage={percentages[index] ?? 0}
              isChosen={index === votedIndex}
            />
          ) : (
            <Touchable
              key={index}
              label={option}
              style={styles.option}
              onPress={() => {
                playHaptic('selection');
                castVote(index);
              }}
            >
              <Icon name="radio-button-unchecked" color="textSecondary" />
              <Text variant="bodySmall" style={styles.optionText}>
                {option}
              </Text>
            </Touchable>
          ),
        )}
        <Text variant="caption" color="textSecondary">
          {t('community.poll.voterCount', { count: voterCount })}
          {!showsResults && ` · ${t('community.poll.hint')}`}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingBottom: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  chosenOption: { borderColor: colors.primary },
  optionText: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    transformOrigin: 'left',
    backgroundColor: colors.surfaceMuted,
  },
  chosenBar: { backgroundColor: colors.primaryTint },
}));
