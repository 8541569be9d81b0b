export { FeedScreen as default } from '../../components/community/FeedScreen';
