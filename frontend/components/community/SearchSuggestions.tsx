import { boardSchema, type Board } from '@onetwo/domain/community/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useFeedStore } from '../../store/feedStore';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { SectionHeader } from '../common/SectionHeader';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { GUTTER, spacing } from '../theme/tokens';

/** Posts are written in Korean, so each topic searches for its Korean word in every locale. */
const TOPICS = [
  { key: 'sparring', searchText: '스파링' },
  { key: 'gloves', searchText: '글러브' },
  { key: 'jab', searchText: '잽' },
  { key: 'weighIn', searchText: '계체' },
  { key: 'jumpRope', searchText: '줄넘기' },
  { key: 'handWraps', searchText: '핸드랩' },
  { key: 'weightCut', searchText: '감량' },
] as const;

const BOARD_ICONS: Record<Board, IconName> = {
  beginner: 'help-outline',
  technique: 'fitness-center',
  sparring: 'sports-mma',
  gear: 'shopping-bag',
  diet: 'monitor-weight',
  tournament: 'emoji-events',
};

function openBoard(board: Board): void {
  useFeedStore.setState({ board, isRegionOnly: false, isFollowingOnly: false });
  router.dismissTo('/');
}

/** What the post search shows before anything is typed. */
export function SearchSuggestions({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <SectionHeader title={t('community.search.topicsTitle')} />
      <Row isWrapping style={styles.topics}>
        {TOPICS.map(({ key, searchText }) => (
          <Chip
            key={key}
            label={t(`community.search.topics.${key}`)}
            onPress={() => onSearch(searchText)}
          />
        ))}
      </Row>
      <SectionHeader title={t('community.search.boardsTitle')} />
      <Row gap="sm" isWrapping>
        {boardSchema.options.map((board) => (
          <Card key={board} onPress={() => openBoard(board)} style={styles.board}>
            <IconTile icon={BOARD_ICONS[board]} size={36} />
            <Text variant="label">{t(`community.boards.${board}`)}</Text>
          </Card>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.lg },
  topics: { columnGap: 6, marginBottom: spacing.lg },
  board: {
    flexGrow: 1,
    flexBasis: '45%',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
