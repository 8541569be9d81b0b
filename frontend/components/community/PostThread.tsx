import type { Comment, CommentListItem } from '@onetwo/domain/community/comment';
import type { Post } from '@onetwo/domain/community/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { CommentList } from '../../hooks/community/useComments';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { GUTTER, spacing } from '../theme/tokens';
import { CommentRow } from './CommentRow';
import { PostArticle } from './PostArticle';

/** A little above the middle, so that the keyboard does not cover it. */
const FOCUSED_VIEW_POSITION = 0.4;

interface PostThreadProps {
  post: Post;
  comments: CommentList;
  focusedCommentId: string | null;
  onReply: (comment: Comment) => void;
  onShowCommentActions: (comment: Comment) => void;
}

/** The post, then its comments. The focused comment is highlighted, and scrolled to once. */
export function PostThread(props: PostThreadProps): ReactElement {
  const { post, comments, focusedCommentId, onReply, onShowCommentActions } = props;
  const { items, query } = comments;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<CommentListItem>>(null);
  const scrolledCommentIdRef = useRef<string | null>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);

  const focusedIndex = query.isPlaceholderData
    ? -1
    : items.findIndex(({ id }) => id === focusedCommentId);
  useEffect(() => {
    if (!isListLoaded || focusedIndex < 0 || scrolledCommentIdRef.current === focusedCommentId) {
      return;
    }
    scrolledCommentIdRef.current = focusedCommentId;
    void listRef.current?.scrollToIndex({
      index: focusedIndex,
      viewPosition: FOCUSED_VIEW_POSITION,
    });
  }, [isListLoaded, focusedIndex, focusedCommentId]);

  function renderItem({ item }: { item: CommentListItem }): ReactElement {
    if (item.kind === 'missingParent') {
      return (
        <Text variant="bodySmall" color="textSecondary" style={styles.missingParent}>
          {t('community.comments.missingParent')}
        </Text>
      );
    }
    return (
      <CommentRow
        comment={item.comment}
        isByPostAuthor={post.authorId !== null && item.comment.authorId === post.authorId}
        isHighlighted={item.id === focusedCommentId}
        onReply={post.status === 'visible' ? onReply : null}
        onShowActions={onShowCommentActions}
      />
    );
  }

  const header = (
    <Column gap="lg" style={styles.header}>
      <PostArticle post={post} />
      {(post.status === 'visible' || items.length > 0) && (
        <>
          <Divider />
          <Text variant="subheading" role="heading">
            {t('community.post.commentCount', { count: post.commentCount })}
          </Text>
        </>
      )}
      {query.hasPreviousPage && (
        <Button
          variant="secondary"
          size="small"
          label={t('community.comments.showEarlier')}
          isLoading={query.isFetchingPreviousPage}
          onPress={() => void query.fetchPreviousPage()}
        />
      )}
    </Column>
  );
  const emptyView = (
    <View>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} variant="row" />}>
        {() => (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.empty}>
            {t('community.comments.empty')}
          </Text>
        )}
      </QueryView>
    </View>
  );

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      paging={query}
      onRefresh={query.refetch}
      onLoad={() => setIsListLoaded(true)}
      ListHeaderComponent={header}
      ListEmptyComponent={post.status === 'visible' ? emptyView : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  missingParent: { paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  empty: { padding: spacing.xxxl },
});
