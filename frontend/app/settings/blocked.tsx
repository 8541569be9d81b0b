export { BlockedMembersScreen as default } from '../../components/moderation/settings/BlockedMembersScreen';
