export { SearchScreen as default } from '../components/community/SearchScreen';
