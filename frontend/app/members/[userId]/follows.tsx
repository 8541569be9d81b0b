export { FollowsScreen as default } from '../../../components/profile/FollowsScreen';
