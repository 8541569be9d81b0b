import type { Post } from '@onetwo/domain/community/post';
import { fetchSearchPage } from '../../services/community/postLists';
import { useServices } from '../common/useServices';
import { usePostList, type PostList } from './usePostList';

/** The posts whose title has every term of `searchText`, newest first. */
export function usePostSearch(searchText: string): PostList<Post> {
  const services = useServices();
  return usePostList({
    key: ['search', searchText],
    fetchPage: (cursor) => fetchSearchPage(services, searchText, cursor),
    isPersisted: false,
  });
}
