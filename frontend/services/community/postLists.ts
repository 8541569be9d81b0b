import { IN_QUERY_MAX_COUNT, splitIntoChunks } from '@onetwo/domain/common/chunks';
import { convertTimestamps } from '@onetwo/domain/common/document';
import {
  FEED_PAGE_SIZE,
  includesTrainingEntries,
  type FeedFilter,
  type FeedItem,
} from '@onetwo/domain/community/feed';
import {
  fetchMergedPage,
  type Page,
  type SortedSource,
  type SortKey,
} from '@onetwo/domain/community/mergeSources';
import { postSchema, type Post } from '@onetwo/domain/community/post';
import { getSearchToken, matchesTitle } from '@onetwo/domain/community/search';
import { trainingEntrySchema, type TrainingEntry } from '@onetwo/domain/training/entry';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type * as z from 'zod';
import { isPermissionDenied } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments, fetchSnapshots, parseSnapshot } from '../common/documents';

/** The rules look up one follow for each author, and a query may make 10 lookups. */
const ENTRY_AUTHOR_MAX_COUNT = 8;
/** How many pages one search request scans for a title that has every term. */
const SEARCH_SCAN_MAX_PAGE_COUNT = 5;
const HIDDEN_POST_MAX_COUNT = 5;

const SORT_FIELDS = { recommended: ['score', 'createdAt'], newest: ['createdAt'] };

function createSource<T>(
  baseQuery: Query,
  sortFields: string[],
  schema: z.ZodType<T>,
): SortedSource<T> {
  const sortedQuery = query(
    baseQuery,
    ...[...sortFields, documentId()].map((field) => orderBy(field, 'desc')),
  );
  return async (cursor, count) => {
    const cursorValues = cursor?.map((value, index) =>
      sortFields[index] === 'createdAt' ? Timestamp.fromMillis(Number(value)) : value,
    );
    const start = cursorValues ? [startAfter(...cursorValues)] : [];
    const snapshots = await fetchSnapshots(query(sortedQuery, ...start, limit(count)));
    return snapshots.map((snapshot) => ({
      sortKey: [
        ...sortFields.map((field) => Number(convertTimestamps(snapshot.get(field)))),
        snapshot.id,
      ],
      value: parseSnapshot(snapshot, schema),
    }));
  };
}

function queryVisiblePosts(firestore: Firestore, ...constraints: QueryConstraint[]): Query {
  return query(collection(firestore, 'posts'), where('status', '==', 'visible'), ...constraints);
}

function createEntrySource(firestore: Firestore, userIds: string[]): SortedSource<TrainingEntry> {
  const sharedEntries = query(
    collection(firestore, 'trainingEntries'),
    where('visibility', '==', 'followers'),
    where('userId', 'in', userIds),
  );
  const source = createSource(sharedEntries, SORT_FIELDS.newest, trainingEntrySchema);
  return (cursor, count) =>
    source(cursor, count).catch(async (error: unknown) => {
      if (!isPermissionDenied(error)) throw error;
      // One follow that the other member has removed denies the whole query.
      if (userIds.length === 1) return [];
      const sources = userIds.map((userId) => createEntrySource(firestore, [userId]));
      const { items } = await fetchMergedPage(sources, cursor, count);
      return items.map((entry) => ({ sortKey: [entry.createdAt, entry.id], value: entry }));
    });
}

function createFeedSources(firestore: Firestore, filter: FeedFilter): SortedSource<FeedItem>[] {
  const { board, regionCode, sort, followeeIds } = filter;
  const posts = queryVisiblePosts(
    firestore,
    ...(board ? [where('board', '==', board)] : []),
    ...(regionCode ? [where('regionCode', '==', regionCode)] : []),
  );
  if (followeeIds === null) return [createSource(posts, SORT_FIELDS[sort], postSchema)];

  const entryAuthorIds = includesTrainingEntries(filter) ? followeeIds : [];
  return [
    ...splitIntoChunks(followeeIds, IN_QUERY_MAX_COUNT).map((authorIds) =>
      createSource(query(posts, where('authorId', 'in', authorIds)), SORT_FIELDS[sort], postSchema),
    ),
    ...splitIntoChunks(entryAuthorIds, ENTRY_AUTHOR_MAX_COUNT).map((userIds) =>
      createEntrySource(firestore, userIds),
    ),
  ];
}

export function fetchFeedPage(
  { firestore }: FirebaseClients,
  filter: FeedFilter,
  cursor: SortKey | null,
): Promise<Page<FeedItem>> {
  return fetchMergedPage(createFeedSources(firestore, filter), cursor, FEED_PAGE_SIZE);
}

function fetchNewestPosts(posts: Query, cursor: SortKey | null): Promise<Page<Post>> {
  const source = createSource(posts, SORT_FIELDS.newest, postSchema);
  return fetchMergedPage([source], cursor, FEED_PAGE_SIZE);
}

/** The author alone also sees the posts that are hidden pending review. */
export function fetchAuthorPostPage(
  { firestore }: FirebaseClients,
  { authorId, isOwn }: { authorId: string; isOwn: boolean },
  cursor: SortKey | null,
): Promise<Page<Post>> {
  const posts = query(
    collection(firestore, 'posts'),
    where('status', 'in', isOwn ? ['visible', 'auto_hidden'] : ['visible']),
    where('authorId', '==', authorId),
  );
  return fetchNewestPosts(posts, cursor);
}

export function fetchHiddenPosts({ firestore }: FirebaseClients, uid: string): Promise<Post[]> {
  const hiddenPosts = query(
    collection(firestore, 'posts'),
    where('status', '==', 'auto_hidden'),
    where('authorId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(HIDDEN_POST_MAX_COUNT),
  );
  return fetchDocuments(hiddenPosts, postSchema);
}

/** Firestore matches one token of `searchText`; the remaining terms are checked here. */
export async function fetchSearchPage(
  { firestore }: FirebaseClients,
  searchText: string,
  cursor: SortKey | null,
): Promise<Page<Post>> {
  const token = getSearchToken(searchText);
  if (token === null) return { items: [], nextCursor: null };
  const posts = queryVisiblePosts(firestore, where('searchTokens', 'array-contains', token));

  const result: Page<Post> = { items: [], nextCursor: cursor };
  for (let pageIndex = 0; pageIndex < SEARCH_SCAN_MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await fetchNewestPosts(posts, result.nextCursor);
    result.items.push(...page.items.filter(({ title }) => matchesTitle(title, searchText)));
    result.nextCursor = page.nextCursor;
    if (page.nextCursor === null || result.items.length >= FEED_PAGE_SIZE / 2) break;
  }
  return result;
}
